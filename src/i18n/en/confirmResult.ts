export const confirmResult = {
  title: 'Confirm result',
  claims: {
    opponent: {
      won: '{{name}} says you won {{score}}',
      lost: '{{name}} says you lost {{score}}',
    },
    organizer: {
      won: 'The organizer says you won {{score}}',
      lost: 'The organizer says you lost {{score}}',
    },
  },
  deadline: 'If you don’t answer, it confirms itself {{time}}.',
  nothingToAnswer: 'This result doesn’t need an answer from you.',
  openMatch: 'See match details',
};
