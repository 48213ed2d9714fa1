export const device = {
  notificationChannel: 'Matches and invites',
};
