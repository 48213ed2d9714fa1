import type {report as source} from '../en/report';
import type {Translation} from '../types';

export const report: Translation<typeof source> = {
  user: {
    title: 'Жалоба на игрока',
    placeholder: 'Ложные результаты, оскорбительное имя или фото…',
  },
  match: {
    title: 'Жалоба на матч',
    placeholder: 'Неверный счёт, матч, которого не было…',
  },
  reason: 'Что случилось?',
  anonymous: 'Жалобу прочитает модератор. Игроки не узнают, кто её отправил.',
  submit: 'Отправить жалобу',
  sent: 'Спасибо. Модератор всё проверит.',
};
