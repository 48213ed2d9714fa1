import type {recordMatch as source} from '../en/recordMatch';
import type {Translation} from '../types';

export const recordMatch: Translation<typeof source> = {
  title: 'Записать матч',
  editTitle: 'Изменить матч',
  details: 'Подробности',
  send: 'Отправить сопернику',
  sendTo: 'Отправить сопернику: {{name}}',
  offlineNotice: 'Нет сети. Матч сохранится на телефоне.',
  saveOffline: 'Сохранить и отправить позже',
  sentToast: 'Отправлено на подтверждение: {{name}}',
  queuedToast: 'Сохранено на телефоне. Отправим, когда появится связь.',
  errors: {
    opponent: 'Выберите соперника.',
    score: 'Ничьей быть не может. Укажите, сколько партий выиграл каждый.',
  },
  stakes: {
    ifConfirmed: 'Если {{name}} подтвердит',
    atStake: 'На кону: победа / поражение',
    headToHead: 'Личные встречи',
    unavailable: 'Рейтинг изменится после отправки и подтверждения матча.',
  },
  fixture: {
    label: 'Лига или турнир',
    friendly: 'Идёт в рейтинг, но не в зачёт лиги или турнира',
    hint: 'Здесь появляются лиги, турниры и запланированные матчи, общие с соперником.',
    outOfRange: 'Разница больше 10 мест: матч может стать товарищеским',
    suggestions: {
      tournament: 'Это ваш матч в турнире «{{title}}»?',
      scheduled: 'Это запланированный матч ({{title}})?',
      league: 'Это матч лиги «{{title}}»?',
    },
    accept: 'Да',
  },
  duplicate: {
    title: 'Матч уже записан?',
    open: 'Открыть тот матч',
    separate: 'Это другой матч',
  },
};
