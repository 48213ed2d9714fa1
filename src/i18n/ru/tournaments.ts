import type {tournaments as source} from '../en/tournaments';
import type {Translation} from '../types';

export const tournaments: Translation<typeof source> = {
  formats: {
    single_elim: 'На вылет',
    double_elim: 'До двух поражений',
    round_robin: 'Круговая система',
  },
  raceTo: 'Игра\u00a0до\u00a0{{count}}',
  guest: 'Гость',
  seed: 'Посев {{seed}}',
  create: 'Создать турнир',
  entered: 'Вы участвуете',
  played: 'Вы играли',
  full: 'Мест нет',
  live: 'Идёт',
  regional: 'Региональный',
  champion: 'Чемпион',
  entrantCount: {
    one: '{{count}} игрок',
    few: '{{count}} игрока',
    many: '{{count}} игроков',
  },
  capacity: 'Игроков: {{count}} из {{maximum}}',
  statuses: {
    label: 'Статус турнира',
    registration: 'Скоро',
    live: 'Идут',
    finished: 'Завершены',
  },
  areas: {
    label: 'Город или регион',
    all: 'Рядом с вами',
    hints: {
      all: 'Ваш город, региональные турниры и те, где вы участвуете',
      local: 'Турниры вашего города',
      regional: 'Турниры для всего региона',
    },
  },
  empty: {
    registration: 'Ближайших турниров нет',
    live: 'Сейчас никто не играет',
    finished: 'Завершённых турниров пока нет',
    message: 'Проведите свой: Cueline соберёт заявки и поведёт сетку.',
    filteredMessage: 'Возможно, они есть в другой игре или в другом месте.',
    clearFilters: 'Показать все',
  },
};
