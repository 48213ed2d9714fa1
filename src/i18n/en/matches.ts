export const matches = {
  won: 'Won',
  lost: 'Lost',
  winner: 'Winner',
  played: 'Played',
  club: 'Club',
  unrated: 'Unrated',
  awaitingYou: 'Needs your answer',
  awaitingOpponent: 'Waiting to be confirmed',
  autoConfirmed: 'Auto-confirmed',
  status: {
    scheduled: 'Scheduled',
    pending_confirmation: 'Pending',
    confirmed: 'Confirmed',
    disputed: 'Disputed',
    voided: 'Voided',
    cancelled: 'Cancelled',
  },
  kinds: {
    friendly: 'Friendly',
    league: 'League match',
    tournament: 'Tournament match',
    scheduled: 'Scheduled match',
  },
  ifConfirmed: 'Rating change if confirmed',
  wasUnrated: 'This match was unrated',
  willBeUnrated: 'This match will be unrated',
  unratedStillCounts: 'It still counts in your stats.',
  unratedReasons: {
    new_account:
      'One of the accounts was less than 24 hours old when it was played.',
    pair_limit: 'The same two players get at most 3 rated matches in 7 days.',
    reported_late: 'It was played more than 14 days before it was recorded.',
  },
  confirm: 'Confirm',
  dispute: 'Dispute',
  confirmedToast: 'Result confirmed',
  disputedToast: 'Dispute sent to a moderator',
  disputeSheet: {
    title: 'Dispute this result',
    message:
      'A moderator will decide. Ratings stay as they are until then, and your opponent can read what you write.',
    label: 'What’s wrong?',
    placeholder: 'For example: I won 5–\u20604, not 4–\u20605',
    submit: 'Send dispute',
  },
  picker: {
    search: 'Search by name',
    known: 'Recent and followed',
    others: 'Other players',
    noPlayers: 'Nobody to play yet',
    noPlayersMessage:
      'Search for a player from another city, or send your opponent your profile so that they can sign up.',
    noResults: 'No players found',
    noResultsMessage:
      'Check the spelling. Your opponent needs a Cueline account.',
    offline:
      'No connection: showing only recent opponents, players you follow and fellow entrants.',
    narrow: 'Type more of the name to see other players.',
  },
};
