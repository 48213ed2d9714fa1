import type {achievements as source} from '../en/achievements';
import type {Translation} from '../types';

export const achievements: Translation<typeof source> = {
  title: 'Достижения',
  summary: 'Получено значков',
  progress: '{{progress}} из {{target}}',
  earned: 'Полученные',
  locked: 'Ещё впереди',
  lockedTag: 'Не получен',
  newTag: 'Новый',
  revealTitle: 'Новый значок',
  revealNext: 'Следующий значок',
  revealDone: 'Отлично',
  emptyTitle: 'Значков пока нет',
  emptyMessage: 'Выиграйте матч, чтобы получить первый.',
  recordMatch: 'Записать матч',
};
