import type {gameTypes as source} from '../en/gameTypes';
import type {Translation} from '../types';

export const gameTypes: Translation<typeof source> = {
  pool: 'Пул',
  pyramid: 'Пирамида',
  snooker: 'Снукер',
};
