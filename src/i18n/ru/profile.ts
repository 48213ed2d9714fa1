import type {profile as source} from '../en/profile';
import type {Translation} from '../types';

export const profile: Translation<typeof source> = {
  edit: 'Изменить профиль',
  viewPublic: 'Посмотреть свой профиль глазами других',
  moderator: 'Модератор',
  yourGame: 'Ваша игра',
  community: 'Сообщество',
  stats: 'Статистика',
  history: 'История матчей',
  achievements: 'Достижения',
  rankings: 'Рейтинг игроков',
  reputation: 'Репутация',
  clubs: 'Клубы',
  organizerConsole: 'Кабинет организатора',
  moderationQueue: 'Очередь модерации',
  settings: 'Настройки',
};
