import type {tabs as source} from '../en/tabs';
import type {Translation} from '../types';

export const tabs: Translation<typeof source> = {
  Home: 'Главная',
  Leagues: 'Лиги',
  Tournaments: 'Турниры',
  Players: 'Игроки',
  Profile: 'Профиль',
};
