export const matchHistory = {
  title: 'Match history',
  status: 'Status',
  anyStatus: 'Any status',
  empty: 'No matches yet.',
  emptyMessage: 'Every match you play is kept here.',
  recordFirst: 'Record your first match',
  noResults: 'No matches fit these filters',
  clearFilters: 'Clear filters',
  olderNeedConnection: 'Older matches will load once you have a signal.',
};
