import type {matchHistory as source} from '../en/matchHistory';
import type {Translation} from '../types';

export const matchHistory: Translation<typeof source> = {
  title: 'История матчей',
  status: 'Статус',
  anyStatus: 'Любой статус',
  empty: 'Матчей пока нет.',
  emptyMessage: 'Здесь будут все ваши матчи.',
  recordFirst: 'Записать первый матч',
  noResults: 'Таких матчей нет',
  clearFilters: 'Сбросить фильтры',
  olderNeedConnection: 'Более ранние матчи загрузятся, когда появится связь.',
};
