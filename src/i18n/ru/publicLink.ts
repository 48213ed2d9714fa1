import type {publicLink as source} from '../en/publicLink';
import type {Translation} from '../types';

export const publicLink: Translation<typeof source> = {
  title: 'Публичная страница',
  offHint: 'Выключена · табло для экрана в клубе',
  onHint: 'Включена · по ссылке видны имена и счёт',
  offMessage:
    'Страница обновляется сама — на экране в клубе или на любом телефоне. Аккаунт не нужен.',
  onMessage:
    'Имена и счёт видны всем, у кого есть ссылка. В поисковиках страницы нет.',
  entrantNotice:
    'По ссылке будут видны имена игроков и счёт. Участники увидят, что страница включена.',
  turnOn: 'Включить страницу',
  turnOff: 'Выключить',
  turnOffTitle: 'Выключить публичную страницу?',
  turnOffMessage:
    'Ссылка и QR-код сразу перестанут работать. Если включить страницу снова, ссылка будет новой.',
  turnedOff: 'Публичная страница выключена',
  qrCode: 'QR-код публичной страницы',
  share: 'Поделиться',
  open: 'Открыть',
  shareMessage: 'Следите за игрой: {{name}}',
};
