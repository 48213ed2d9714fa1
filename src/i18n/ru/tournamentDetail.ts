import type {tournamentDetail as source} from '../en/tournamentDetail';
import type {Translation} from '../types';

export const tournamentDetail: Translation<typeof source> = {
  title: 'Турнир',
  share: 'Поделиться',
  manage: 'Управлять турниром',
  tabs: {
    label: 'Разделы турнира',
    results: 'Итоги',
    bracket: 'Сетка',
    table: 'Таблица',
    schedule: 'Матчи',
    entrants: 'Игроки',
    info: 'О турнире',
  },
  summary: {
    live: 'Турнир идёт',
    finished: 'Завершён · {{date}}',
    out: 'У вас больше нет матчей',
    withdrawn: 'Вы снялись с турнира',
    cancelled: 'Отменён',
    cancelledMessage:
      'Турнир не состоится. Сыгранные матчи остаются в истории и рейтинге игроков.',
    placesLeft: {
      one: 'Осталось {{count}} место',
      few: 'Осталось {{count}} места',
      many: 'Осталось {{count}} мест',
    },
  },
  register: {
    action: 'Записаться',
    full: 'Мест нет',
    success: 'Вы записаны. Удачи!',
  },
  checkIn: {
    title: 'Отметка явки открыта',
    message: 'Уже в клубе? Отметьтесь, чтобы попасть в жеребьёвку.',
    action: 'Я на месте',
    done: 'На месте',
    undo: 'Снять отметку',
  },
  withdraw: {
    action: 'Сняться',
    title: 'Сняться с турнира «{{name}}»?',
    registration:
      'Ваше место освободится. Пока есть места, можно записаться снова.',
    live: 'В оставшихся матчах вам засчитают поражения. Сыгранные результаты сохранятся, а поражения без игры не изменят рейтинг.',
    success: 'Вы снялись с турнира',
  },
  nextMatch: {
    onTable: 'Ваш стол — {{table}}',
    playing: 'Ваш матч идёт',
    next: 'Ваш следующий матч',
    scheduled: 'Ваш матч: {{time}}',
    reported: 'Результат ждёт подтверждения',
    disputed: 'Результат оспорен',
    queued: 'Результат сохранён на телефоне',
    opponent: 'Соперник: {{name}}',
    score: 'Вести счёт',
    record: 'Записать счёт',
    viewResult: 'Открыть результат',
    guestHint: 'Ваш соперник — гость, поэтому сообщите результат организатору.',
  },
  match: {details: 'Подробнее о матче'},
  roundRobin: {
    label: 'Вид',
    standings: 'Места',
    rounds: 'Туры',
    own: 'Мои матчи',
    order:
      'Места по числу побед. При равенстве решают личные встречи, затем разница партий, затем посев.',
    idle: '{{name}} в этом туре отдыхает.',
    empty: 'Здесь нет матчей',
  },
  schedule: {
    playing: 'За столами',
    reported: 'Ждут подтверждения',
    next: 'Следующие',
    waiting: 'В ожидании',
    more: {
      one: 'После них ещё {{count}} матч',
      few: 'После них ещё {{count}} матча',
      many: 'После них ещё {{count}} матчей',
    },
    emptyTitle: 'Все матчи сыграны',
    emptyMessage: 'Места и призы появятся, когда организатор завершит турнир.',
  },
  entrants: {
    withdrawn: 'Участие прекращено',
    checkedInCount: 'На месте {{count}} из {{total}}',
    emptyTitle: 'Участников пока нет',
    emptyMessage: 'Поделитесь турниром, чтобы собрать игроков.',
  },
  results: {
    places: 'Итоговые места',
    podiumLabel: '{{place}} место: {{name}}',
  },
  info: {
    prizes: 'Призы',
    about: 'Условия',
    starts: 'Начало',
    organizer: 'Организатор',
    tableCount: {
      one: '{{count}} стол',
      few: '{{count}} стола',
      many: '{{count}} столов',
    },
    local: 'Местный турнир · {{area}}',
    regional: 'Региональный турнир · {{area}}',
    formats: {
      single_elim: 'Проигравший выбывает',
      double_elim: 'Игрок выбывает после второго поражения',
      round_robin: 'Каждый играет с каждым один раз',
    },
  },
};
