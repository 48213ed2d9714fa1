export const matchHistory = {
  title: 'Match history',
  status: 'Status',
  anyStatus: 'Any status',
  empty: 'No matches yet.',
  recordFirst: 'Record your first match',
  noResults: 'No matches fit these filters.',
  clearFilters: 'Clear filters',
  olderNeedConnection: 'Older matches will load once you have a signal.',
};
