import type {home as source} from '../en/home';
import type {Translation} from '../types';

export const home: Translation<typeof source> = {
  greeting: {
    morning: 'Доброе утро',
    afternoon: 'Добрый день',
    evening: 'Добрый вечер',
  },
  inbox: 'Уведомления',
  thisMonth: 'за месяц',
  noChange: 'За месяц без изменений',
  cityPosition: '№{{position}} · {{city}}',
  startingRating: 'Ваш начальный рейтинг',
  recordMatch: 'Записать матч',
  resumeLive: 'Продолжить',
  scoreLive: 'Вести счёт',
  queuedMatches: {
    one: '{{count}} матч ждёт отправки.',
    few: '{{count}} матча ждут отправки.',
    many: '{{count}} матчей ждут отправки.',
  },
  refusedMatches: {
    one: '{{count}} неотправленный матч требует внимания.',
    few: '{{count}} неотправленных матча требуют внимания.',
    many: '{{count}} неотправленных матчей требуют внимания.',
  },
  review: 'Посмотреть',
  newBadges: {
    one: 'У вас {{count}} новый значок',
    few: 'У вас {{count}} новых значка',
    many: 'У вас {{count}} новых значков',
  },
  newBadgesHint: 'Нажмите, чтобы открыть',
  firstMatch: {
    title: 'Запишите первый матч',
    message: 'Соперник подтвердит счёт, и оба рейтинга изменятся.',
  },
  league: {
    title: 'Найдите лигу',
    message: 'Поборитесь за верх таблицы с игроками города {{city}}.',
  },
  waiting: {
    title: 'Ждут вашего ответа',
    reportedWin: '{{name}}: вы выиграли {{score}}',
    reportedLoss: '{{name}}: вы проиграли {{score}}',
    enteredWin: 'Записана победа {{score}}, соперник — {{name}}',
    enteredLoss: 'Записано поражение {{score}}, соперник — {{name}}',
    autoConfirms: 'подтвердится {{time}}',
    invite: '{{name}} приглашает сыграть',
    challenge: '{{name}} вызывает вас на матч',
    counterOffer: '{{name}} предлагает свой вариант',
    timePassed: 'Предложенное время прошло',
    reply: 'Ответить',
    accept: 'Принять',
    accepted: 'Договорились. Матч появился среди ближайших.',
  },
  upcoming: {
    title: 'Ближайшие матчи',
    league: 'Лига',
    tournament: 'Турнир',
    table: 'Стол {{table}}',
    emptyTitle: 'Найдите соперника',
    emptyMessage: 'Пока ничего не назначено. Пригласите игрока своего уровня.',
  },
  sent: {
    title: 'Ждём ответа',
    invite: 'Приглашение отправлено',
  },
  following: {
    title: 'Ваши подписки',
    won: 'Победа, соперник — {{name}}',
    lost: 'Поражение, соперник — {{name}}',
    emptyTitle: 'Следите за лучшими в городе {{city}}',
    emptyMessage: 'Здесь появятся их последние результаты.',
  },
};
