import type {matches as source} from '../en/matches';
import type {Translation} from '../types';

export const matches: Translation<typeof source> = {
  won: 'Победа',
  lost: 'Поражение',
  winner: 'Победитель',
  played: 'Дата матча',
  club: 'Клуб',
  unrated: 'Без рейтинга',
  awaitingYou: 'Ждёт вашего ответа',
  awaitingOpponent: 'Ждёт подтверждения',
  autoConfirmed: 'Подтверждён автоматически',
  status: {
    scheduled: 'Запланирован',
    pending_confirmation: 'Ожидает',
    confirmed: 'Подтверждён',
    disputed: 'Оспорен',
    voided: 'Аннулирован',
    cancelled: 'Отменён',
  },
  kinds: {
    friendly: 'Товарищеский',
    league: 'Матч лиги',
    tournament: 'Матч турнира',
    scheduled: 'Запланированный матч',
  },
  ifConfirmed: 'Изменение рейтинга при подтверждении',
  wasUnrated: 'Матч не повлиял на рейтинг',
  willBeUnrated: 'Матч не повлияет на рейтинг',
  unratedStillCounts: 'В статистике он учитывается.',
  unratedReasons: {
    new_account: 'На момент игры один из аккаунтов существовал меньше суток.',
    pair_limit:
      'У одной пары может быть не больше 3 рейтинговых матчей за 7 дней.',
    reported_late: 'С игры до записи прошло больше 14 дней.',
  },
  confirm: 'Подтвердить',
  dispute: 'Оспорить',
  confirmedToast: 'Результат подтверждён',
  disputedToast: 'Спор передан модератору',
  disputeSheet: {
    title: 'Оспорить результат',
    message:
      'Решение примет модератор. До этого рейтинг не изменится. Соперник увидит ваш текст.',
    label: 'Что не так?',
    placeholder: 'Например: счёт был 5–\u20604 в мою пользу',
    submit: 'Отправить',
  },
  picker: {
    search: 'Поиск по имени',
    known: 'Недавние и подписки',
    others: 'Другие игроки',
    noPlayers: 'Пока не с кем играть',
    noPlayersMessage:
      'Найдите игрока из другого города или отправьте сопернику свой профиль, чтобы он зарегистрировался.',
    noResults: 'Игроки не найдены',
    noResultsMessage: 'Проверьте имя. У соперника должен быть аккаунт Cueline.',
    offline:
      'Нет сети: показаны только недавние соперники, ваши подписки и участники ваших лиг и турниров.',
    narrow: 'Уточните имя, чтобы увидеть других игроков.',
  },
};
