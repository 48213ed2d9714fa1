export const gameTypes = {
  pool: 'Pool',
  pyramid: 'Pyramid',
  snooker: 'Snooker',
};
