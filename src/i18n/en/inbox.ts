export const inbox = {
  title: 'Inbox',
  unread: 'New',
  emptyTitle: 'All quiet',
  emptyMessage: 'Invites, results to confirm and league news arrive here.',
  findOpponent: 'Find an opponent',
  reminder: 'You play {{name}} in an hour',
  unknownLink: 'Update Cueline to open this.',
  permission: {
    undetermined: {
      title: 'Don’t miss an invite',
      message: 'Get invites, results and match reminders on this phone.',
      action: 'Turn on notifications',
    },
    denied: {
      title: 'Notifications are off',
      message: 'Everything still arrives here and on Home.',
      action: 'Open phone settings',
    },
  },
};
