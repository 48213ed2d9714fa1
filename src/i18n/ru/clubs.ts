import type {clubs as source} from '../en/clubs';
import type {Translation} from '../types';

export const clubs: Translation<typeof source> = {
  title: 'Клубы',
  search: 'Клуб или город',
  nearYou: 'Рядом с вами',
  inCity: 'Ваш город: {{city}}',
  searchResults: 'Результаты поиска',
  locating: 'Ищем ближайшие к вам клубы…',
  locationDenied: 'Разрешите геолокацию, чтобы сначала видеть ближайшие клубы.',
  locationUnavailable: 'Не удалось определить, где вы.',
  openSettings: 'Открыть настройки телефона',
  tables: {
    one: '{{count}} стол',
    few: '{{count}} стола',
    many: '{{count}} столов',
  },
  metres: '{{distance}} м',
  kilometres: '{{distance}} км',
  awaitingApproval: 'На проверке',
  missingClub: 'Нет вашего клуба?',
  emptyTitle: 'Здесь пока нет клубов',
  emptyMessage: 'Знаете место со столом? Добавьте его для всех.',
  noResultsTitle: 'Клубы не найдены',
  noResultsMessage: 'Проверьте название или предложите клуб.',
  picker: {
    label: 'Клуб (необязательно)',
    title: 'Выберите клуб',
    none: 'Без клуба',
    empty: 'Клубы не найдены. Предложить клуб можно в разделе Профиль → Клубы.',
    unavailable: 'Не удалось загрузить клубы. Можно продолжить без клуба.',
  },
  detail: {
    title: 'Клуб',
    players: {
      one: '{{count}} игрок',
      few: '{{count}} игрока',
      many: '{{count}} игроков',
    },
    upcoming: 'Ближайшие турниры',
    live: 'Идёт',
    noEventsTitle: 'Пока ничего не запланировано',
    noEventsMessage: 'Здесь появятся турниры этого клуба.',
    organize: 'Создать турнир',
    pending:
      'Спасибо за подсказку. Другие игроки увидят клуб, когда его одобрит модератор.',
  },
  suggest: {
    title: 'Предложить клуб',
    introduction:
      'Модератор проверяет каждый клуб, прежде чем его увидят другие игроки.',
    name: 'Название клуба',
    cityHint: 'Игроки этого города увидят клуб в своём списке.',
    address: 'Адрес (необязательно)',
    tables: 'Количество столов (необязательно)',
    tablesRange: 'Введите целое число от {{minimum}} до {{maximum}}.',
    pin: 'Я сейчас в этом клубе',
    pinHint: 'Сохраним это место, чтобы клуб находили игроки поблизости.',
    pinLocating: 'Определяем, где вы…',
    pinned: 'Это место сохранится как расположение клуба.',
    pinDenied:
      'Чтобы отметить клуб, разрешите геолокацию в настройках телефона.',
    submit: 'Отправить',
    sent: 'Спасибо! Модератор проверит клуб.',
  },
};
