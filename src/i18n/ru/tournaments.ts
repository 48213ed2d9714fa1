import type {tournaments as source} from '../en/tournaments';
import type {Translation} from '../types';

export const tournaments: Translation<typeof source> = {
  formats: {
    single_elim: 'Олимпийская система',
    double_elim: 'До двух поражений',
    round_robin: 'Круговая система',
  },
  raceTo: 'Игра до {{count}}',
  guest: 'Гость',
  seed: 'Посев {{seed}}',
};
