import type {inbox as source} from '../en/inbox';
import type {Translation} from '../types';

export const inbox: Translation<typeof source> = {
  title: 'Уведомления',
  unread: 'Новое',
  emptyTitle: 'Пока тихо',
  emptyMessage:
    'Сюда приходят приглашения, результаты для подтверждения и новости лиг.',
  findOpponent: 'Найти соперника',
  reminder: 'Матч через час. Соперник: {{name}}',
  unknownLink: 'Чтобы открыть это, обновите Cueline.',
  permission: {
    undetermined: {
      title: 'Не пропустите приглашение',
      message:
        'Получайте приглашения, результаты и напоминания о матчах на этот телефон.',
      action: 'Включить уведомления',
    },
    denied: {
      title: 'Уведомления выключены',
      message: 'Всё по-прежнему приходит сюда и на главную.',
      action: 'Открыть настройки телефона',
    },
  },
};
