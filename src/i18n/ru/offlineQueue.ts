import type {offlineQueue as source} from '../en/offlineQueue';
import type {Translation} from '../types';

export const offlineQueue: Translation<typeof source> = {
  waiting: 'Ждёт отправки',
  needsAttention: 'Требует внимания',
  waitingMessage:
    'Матч сохранён на телефоне и отправится, как только появится связь.',
  edit: 'Изменить и отправить',
  retry: 'Повторить сейчас',
  discard: 'Удалить матч',
  discardTitle: 'Удалить этот матч?',
  discardMessage:
    'Он будет удалён с телефона и не отправится. Это нельзя отменить.',
  full: 'На телефоне слишком много неотправленных матчей. Сначала подключитесь к сети.',
  sentToast: {
    one: 'Отправлен {{count}} сохранённый матч',
    few: 'Отправлено {{count}} сохранённых матча',
    many: 'Отправлено {{count}} сохранённых матчей',
  },
  refusedToast: {
    one: '{{count}} матч требует внимания. Откройте историю.',
    few: '{{count}} матча требуют внимания. Откройте историю.',
    many: '{{count}} матчей требуют внимания. Откройте историю.',
  },
};
