import type {requestErrors as source} from '../en/requestErrors';
import type {Translation} from '../types';

export const requestErrors: Translation<typeof source> = {
  unreachable: 'Нет связи с Cueline. Проверьте подключение и повторите.',
  unexpected: 'Что-то пошло не так. Попробуйте ещё раз.',
};
