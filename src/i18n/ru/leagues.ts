import type {leagues as source} from '../en/leagues';
import type {Translation} from '../types';

export const leagues: Translation<typeof source> = {
  title: 'Лига',
  create: 'Создать лигу',
  ownSection: 'Ваши лиги',
  citySection: 'В городе {{city}}',
  empty: {
    title: 'В городе {{city}} пока нет лиг',
    filteredTitle: '{{game}}: в городе {{city}} пока нет лиг',
    message: 'Создайте свою, и к ней смогут присоединиться игроки рядом.',
  },
  division: 'Дивизион {{division}}',
  divisions: 'Дивизионы',
  divisionCount: {
    one: '{{count}} дивизион',
    few: '{{count}} дивизиона',
    many: '{{count}} дивизионов',
  },
  playerCount: {
    one: '{{count}} игрок',
    few: '{{count}} игрока',
    many: '{{count}} игроков',
  },
  season: 'Сезон {{number}}',
  status: {
    open: 'Старт {{date}}',
    waiting: 'Скоро старт',
    running: 'До {{date}}',
    awaitingResults: 'Ждём последние результаты',
    cancelled: 'Лига завершена',
  },
  zone: {promoted: 'Зона повышения', relegated: 'Зона вылета'},
  movement: {promoted: 'Повышение', relegated: 'Понижение'},
  tabs: {
    label: 'Разделы лиги',
    table: 'Таблица',
    matches: 'Матчи',
    pastSeasons: 'Архив',
  },
  table: {
    points: {one: 'очко', few: 'очка', many: 'очков'},
    record: 'Побед: {{won}} из {{played}}',
    rowLabel:
      '{{position}} место, {{name}}, очков: {{points}}, рейтинг {{rating}}, побед: {{won}} из {{played}}',
    challenge: 'Вызвать',
    challengePlayer: 'Вызвать: {{name}}',
    showNearby: 'Показать игроков рядом со мной',
    showAll: 'Показать всю таблицу',
    promoted: {
      one: 'Поднимается {{count}}',
      few: 'Поднимаются {{count}}',
      many: 'Поднимаются {{count}}',
    },
    relegated: {
      one: 'Вылетает {{count}}',
      few: 'Вылетают {{count}}',
      many: 'Вылетают {{count}}',
    },
    emptyTitle: 'Здесь пока нет игроков',
    emptyMessage:
      'Таблица заполнится, когда игроки вступят или сменят дивизион.',
  },
  matches: {
    emptyTitle: 'Матчей пока нет',
    emptyMessage: 'Здесь появятся результаты этого сезона.',
    scheduled: 'Запланирован',
    pending: 'Ожидает',
    disputed: 'Оспорен',
  },
  pastSeasons: {
    emptyTitle: 'Прошлых сезонов пока нет',
    emptyMessage: 'После закрытия сезона его итоговая таблица хранится здесь.',
    winner: 'Победитель: {{name}}',
  },
  notices: {
    closed: 'Сезон завершён. Это итоговая таблица.',
    showCurrent: 'К текущему сезону',
    cancelled: 'Лига завершена. Её таблицы остаются здесь.',
    awaitingResults:
      'Последний день прошёл. Срок подтверждения результатов: {{time}}.',
    removed:
      'Организатор исключил вас из этого сезона. Вы сможете вступить в следующий.',
    playsElsewhere: 'Вы играете здесь: {{season}}.',
    showOwnTable: 'Моя таблица',
    open: 'Вызовы откроются, когда организатор начнёт сезон.',
  },
  about: {
    title: 'О лиге',
    organizer: 'Организатор',
    points:
      'Победа даёт 3 очка. При равенстве выше тот, у кого больше рейтинг.',
    range: 'Вызвать можно игрока не дальше 10 мест от вашего.',
    limit: 'Очки дают не больше 3 матчей в неделю с одним соперником.',
  },
  menu: {
    recordResult: 'Записать счёт',
    manage: 'Управлять лигой',
    share: 'Поделиться лигой',
  },
  join: {
    league: 'Вступить в лигу',
    division: 'Вступить в дивизион {{division}}',
    success: 'Вы в лиге. Удачи!',
  },
  leave: {
    action: 'Выйти из лиги',
    title: 'Выйти из лиги «{{name}}»?',
    message:
      'Несыгранные вызовы будут отменены, а соперники сохранят свои очки. Если вернётесь в этом сезоне, ваши очки восстановятся.',
    success: 'Вы вышли из лиги',
  },
};
