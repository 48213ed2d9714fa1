import type {liveScore as source} from '../en/liveScore';
import type {Translation} from '../types';

export const liveScore: Translation<typeof source> = {
  title: 'Табло',
  start: 'Начать матч',
  continuation: 'В сетке ваш счёт {{score}}. Продолжим с него.',
  opponent: 'Соперник',
  options: 'Настройки матча',
  raceTo: 'Игра до',
  raceToHint: 'Партий для победы',
  race: 'Игра до {{count}}',
  frame: 'Партия {{number}}',
  firstBreak: 'Первый разбой',
  nextBreaks: 'Следующие разбои',
  breakRules: {
    alternate: 'По очереди',
    winner: 'Победитель',
    loser: 'Проигравший',
  },
  toBreak: 'Разбивает',
  guestToast:
    'Сообщите счёт организатору: результаты матчей с гостями вносит он.',
  finishedHint: 'Запишите счёт или отмените последнюю партию',
  tapHint: 'Нажмите на игрока, выигравшего партию',
  frameTo: 'Партию выигрывает {{name}}. Счёт: {{score}}',
  matchWinner: 'Побеждает {{name}}, {{score}}',
  undo: 'Отменить',
  finish: 'Завершить матч',
  recordResult: 'Записать счёт',
  sharedScore: 'Счёт виден в сетке турнира',
  sharedScoreOffline: 'Сетка обновится, когда появится связь',
  clock: {
    title: 'Время на удар',
    off: 'Нет',
    seconds: '{{count}} с',
    start: 'Старт',
    newShot: 'Новый удар',
    pause: 'Пауза',
    resume: 'Продолжить отсчёт',
    expired: 'Время!',
    extend: '+{{count}} с · {{name}}',
    extensionHint: 'У каждого одно продление на {{count}} секунд за партию.',
  },
  discard: {
    action: 'Сбросить матч',
    title: 'Сбросить этот матч?',
    message:
      'Счёт {{score}} (соперник: {{name}}) будет потерян и не запишется.',
    conflictTitle: 'На табло идёт другой матч',
    keep: 'Продолжить его',
  },
};
