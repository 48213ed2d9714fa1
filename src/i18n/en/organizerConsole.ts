export const organizerConsole = {
  title: 'Organizer console',
  leagues: {
    title: 'My leagues',
    create: 'Create league',
    emptyTitle: 'Run your own league',
    emptyMessage: 'Tables, promotion and relegation look after themselves.',
  },
  tournaments: {
    title: 'My tournaments',
    create: 'Create tournament',
    emptyTitle: 'Run your own tournament',
    emptyMessage: 'Take entries, draw the bracket and share it live.',
  },
  tournamentStatus: {
    registration: 'Taking entries',
    live: 'Live',
    finished: 'Finished',
    cancelled: 'Cancelled',
  },
};
