export const offlineQueue = {
  waiting: 'Waiting to send',
  needsAttention: 'Needs attention',
  waitingMessage:
    'This match is saved on your phone and will be sent as soon as you have a signal.',
  edit: 'Edit and resend',
  retry: 'Try again now',
  discard: 'Discard match',
  discardTitle: 'Discard this match?',
  discardMessage:
    'It will be removed from this phone and won’t be sent. This can’t be undone.',
  full: 'Too many matches are waiting on this phone. Connect to send them first.',
  sentToast: {
    one: 'Your saved match was sent',
    other: '{{count}} saved matches were sent',
  },
  refusedToast: {
    one: 'A saved match needs attention. See History.',
    other: '{{count}} saved matches need attention. See History.',
  },
};
