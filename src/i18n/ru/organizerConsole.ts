import type {organizerConsole as source} from '../en/organizerConsole';
import type {Translation} from '../types';

export const organizerConsole: Translation<typeof source> = {
  title: 'Кабинет организатора',
  leagues: {
    title: 'Мои лиги',
    create: 'Создать лигу',
    emptyTitle: 'Проведите свою лигу',
    emptyMessage: 'Таблицы, повышения и вылеты считаются сами.',
  },
  tournaments: {
    title: 'Мои турниры',
    create: 'Создать турнир',
    emptyTitle: 'Проведите свой турнир',
    emptyMessage: 'Соберите заявки, составьте сетку и транслируйте результаты.',
  },
  tournamentStatus: {
    registration: 'Идёт запись',
    live: 'Идёт',
    finished: 'Завершён',
    cancelled: 'Отменён',
  },
};
