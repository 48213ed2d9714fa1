import type {city as source} from '../en/city';
import type {Translation} from '../types';

export const city: Translation<typeof source> = {
  label: 'Город',
  hint: 'Для местных рейтингов, лиг и турниров.',
  newHint: 'Этого города ещё нет в Cueline: вы будете первым игроком.',
  required: 'Укажите город, в котором играете.',
  regionLabel: 'Регион (необязательно)',
  regionHint: 'Для региональных турниров и рейтингов.',
};
