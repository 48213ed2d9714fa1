export const recordMatch = {
  title: 'Record match',
  editTitle: 'Edit match',
  details: 'Details',
  send: 'Send for confirmation',
  sendTo: 'Send to {{name}} to confirm',
  offlineNotice: 'You’re offline. The match will wait on this phone.',
  saveOffline: 'Save and send later',
  sentToast: 'Sent to {{name}} to confirm',
  queuedToast: 'Saved on this phone. It will be sent when you have a signal.',
  errors: {
    opponent: 'Choose your opponent.',
    score: 'A match can’t end level. Add the frames each of you won.',
  },
  stakes: {
    ifConfirmed: 'If {{name}} confirms',
    atStake: 'At stake: win / loss',
    headToHead: 'Head to head',
    unavailable:
      'Rating points are worked out once the match is sent and confirmed.',
  },
  fixture: {
    label: 'League or tournament',
    friendly: 'Counts for ratings, but not for a league or tournament',
    hint: 'Leagues, tournaments and scheduled matches that you share with your opponent appear here.',
    outOfRange: 'More than 10 positions apart: may be saved as a friendly',
    suggestions: {
      tournament: 'Was this your match in “{{title}}”?',
      scheduled: 'Was this your scheduled match ({{title}})?',
      league: 'Was this a league match in “{{title}}”?',
    },
    accept: 'Yes, it was',
  },
  duplicate: {
    title: 'Already recorded?',
    open: 'Open that match',
    separate: 'This is a different match',
  },
};
