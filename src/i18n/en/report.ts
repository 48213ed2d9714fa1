export const report = {
  user: {
    title: 'Report player',
    placeholder: 'False results, an offensive name or photo, abuse…',
  },
  match: {
    title: 'Report match',
    placeholder: 'A wrong score, a match that was never played…',
  },
  reason: 'What happened?',
  anonymous:
    'A moderator will read this. The players involved won’t be told who sent it.',
  submit: 'Send report',
  sent: 'Thanks. A moderator will look into it.',
};
