import type {confirmResult as source} from '../en/confirmResult';
import type {Translation} from '../types';

export const confirmResult: Translation<typeof source> = {
  title: 'Подтверждение',
  claims: {
    opponent: {
      won: '{{name}}: вы выиграли {{score}}',
      lost: '{{name}}: вы проиграли {{score}}',
    },
    organizer: {
      won: 'Организатор: вы выиграли {{score}}',
      lost: 'Организатор: вы проиграли {{score}}',
    },
  },
  deadline: 'Без ответа результат подтвердится сам {{time}}.',
  nothingToAnswer: 'Этот результат не требует вашего ответа.',
  openMatch: 'Подробности матча',
};
