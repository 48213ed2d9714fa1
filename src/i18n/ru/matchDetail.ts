import type {matchDetail as source} from '../en/matchDetail';
import type {Translation} from '../types';

export const matchDetail: Translation<typeof source> = {
  title: 'Матч',
  scoreLive: 'Вести счёт',
  recordResult: 'Записать счёт',
  recordAnother: 'Записать ещё матч',
  keep: 'Оставить',
  waitingForYou: 'Ждёт вашего ответа',
  waitingFor: 'Ждём ответа: {{name}}',
  autoConfirms: 'Без ответа результат подтвердится сам {{time}}.',
  disputedTitle: 'Результат оспорен',
  underReview: 'Его рассмотрит модератор. До этого рейтинг не изменится.',
  voided: 'Матч аннулирован и не учитывается в рейтинге и статистике.',
  friendlyTitle: 'Сохранён как товарищеский',
  friendlyReasons: {
    season_not_running: 'Когда пришёл результат, сезон лиги не шёл.',
    outside_season: 'Матч сыгран вне дат сезона.',
    not_entrants: 'Один из игроков не участвует в этом дивизионе.',
    out_of_range:
      'Игроков разделяло больше 10 мест, а принятого вызова не было.',
    points_limit:
      'Одна пара получает очки лиги не больше чем за 3 матча в 7 дней.',
  },
  withdraw: {
    action: 'Отозвать результат',
    title: 'Отозвать результат?',
    message:
      'Сопернику не придётся его подтверждать, рейтинг не изменится. Матч можно будет записать заново.',
    toast: 'Результат отозван',
  },
  cancel: {
    action: 'Отменить матч',
    title: 'Отменить матч?',
    message:
      'Он исчезнет из расписания обоих игроков, соперник получит уведомление.',
    toast: 'Матч отменён',
  },
  timeline: {
    title: 'Хронология',
    organizer: 'организатор',
    reported: 'Автор записи: {{name}}',
    disputed: 'Возражение: {{name}}',
    restored: 'Восстановлен модератором',
    confirmed: {
      opponent: 'Подтверждение: {{name}}',
      automatic: 'Подтверждён автоматически через 72 часа',
      organizer_entry: 'Подтверждён как запись организатора',
      organizer_approval: 'Утверждён организатором',
      moderator: 'Подтверждён модератором',
    },
  },
};
