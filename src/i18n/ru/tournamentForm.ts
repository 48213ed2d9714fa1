import type {tournamentForm as source} from '../en/tournamentForm';
import type {Translation} from '../types';

export const tournamentForm: Translation<typeof source> = {
  createTitle: 'Новый турнир',
  editTitle: 'Изменить турнир',
  create: 'Создать турнир',
  created: 'Турнир создан. Запись открыта.',
  saved: 'Турнир сохранён',
  name: 'Название',
  namePlaceholder: 'Субботний кубок',
  venue: 'Когда и где',
  startsAt: 'Начало',
  regional: 'Региональный турнир',
  regionalHint: 'Виден во всём регионе: {{region}}',
  regionalHintUnnamed: 'Виден и в других городах региона',
  format: 'Формат',
  formatHints: {
    single_elim: 'До первого поражения. Самый быстрый.',
    double_elim: 'Второй шанс в нижней сетке.',
    round_robin: 'Каждый играет с каждым один раз.',
  },
  locked: 'После старта игру, формат и число мест изменить нельзя.',
  draftDiscarded: 'После сохранения сетку нужно будет составить заново.',
  raceTo: 'Игра до',
  raceToHint: 'Партий для победы',
  maxEntrants: 'Число мест',
  matchCount: {
    one: 'До {{count}} матча',
    few: 'До {{count}} матчей',
    many: 'До {{count}} матчей',
  },
  description: 'Для участников (необязательно)',
  descriptionPlaceholder: 'Взнос, правила разбоя, дресс-код',
};
