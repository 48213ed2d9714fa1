import type {invites as source} from '../en/invites';
import type {Translation} from '../types';

export const invites: Translation<typeof source> = {
  title: 'Приглашение',
  challengeTitle: 'Вызов',
  friendly: 'Товарищеский матч',
  leagueChallenge: 'Вызов в лиге',
  form: {
    title: 'Пригласить на игру',
    counterTitle: 'Свой вариант',
    when: 'Когда и где',
    day: 'День',
    time: 'Время',
    exactTime: 'Дата и время',
    send: 'Отправить приглашение',
    sendChallenge: 'Отправить вызов',
    sendCounter: 'Предложить свой вариант',
    sent: 'Отправлено: {{name}}',
    theirOffer: 'Предложено: {{offer}}',
    timePassed: 'Это время уже прошло. Выберите более позднее.',
    unchanged: 'Измените время или клуб либо вернитесь и примите приглашение.',
    expiryNote:
      'Соперник может согласиться, отказаться или предложить другое время. Без ответа приглашение истечёт через 7 дней.',
    alreadyOpen:
      'У вас с этим игроком уже есть открытое приглашение на эту игру.',
    viewOpen: 'Открыть приглашение',
    noLongerOpen:
      'Это приглашение уже закрыто, предложить свой вариант нельзя.',
    backToInvite: 'Вернуться к приглашению',
    unavailableTitle: 'Этого игрока нельзя пригласить',
    unavailableMessage: 'Возможно, сезон завершён или ссылка неполная.',
  },
  headline: {
    received: '{{name}} приглашает вас сыграть',
    receivedChallenge: '{{name}} вызывает вас на матч',
    receivedCounter: '{{name}} предлагает свой вариант',
    sent: 'Ждём ответа: {{name}}',
    accepted: 'Матч назначен',
    played: 'Этот матч сыгран',
    matchCancelled: 'Матч отменён',
    declinedByYou: 'Вы отказались',
    declined: '{{name}} отклоняет приглашение',
    countered: 'Предложен другой вариант',
    expired: 'Срок приглашения истёк',
    cancelled: 'Приглашение отменено',
  },
  expires: 'Истекает {{time}}',
  proposedTime: 'Предложенное время',
  agreedTime: 'Время матча',
  club: 'Клуб',
  noClub: 'Клуб не выбран',
  earlierOffer: 'Прежний вариант',
  timePassedReceived:
    'Предложенное время прошло. Предложите другое или откажитесь.',
  timePassedSent:
    'Предложенное время прошло. Соперник ещё может предложить другое.',
  accept: 'Принять',
  decline: 'Отклонить',
  counter: 'Свой вариант',
  cancel: 'Отменить приглашение',
  recordResult: 'Записать счёт',
  viewMatch: 'Открыть матч',
  viewCounterOffer: 'Открыть новый вариант',
  inviteAgain: 'Пригласить снова',
  acceptedToast: 'Матч назначен',
  confirm: {
    decline: {
      title: 'Отклонить приглашение?',
      message:
        '{{name}} получит уведомление. Если не подходит только время или клуб, предложите свой вариант.',
      label: 'Отклонить приглашение',
    },
    cancel: {
      title: 'Отменить приглашение?',
      message: '{{name}} получит уведомление и не сможет его принять.',
      label: 'Отменить приглашение',
    },
    keep: 'Оставить',
  },
};
