export const matchDetail = {
  title: 'Match',
  scoreLive: 'Score live',
  recordResult: 'Record result',
  recordAnother: 'Record another match',
  keep: 'Keep it',
  waitingForYou: 'Waiting for your answer',
  waitingFor: 'Waiting for {{name}}',
  autoConfirms: 'With no answer, it confirms itself {{time}}.',
  disputedTitle: 'This result is disputed',
  underReview:
    'A moderator will review it. Ratings stay as they are until then.',
  voided:
    'This match was voided, so it doesn’t count towards ratings or stats.',
  friendlyTitle: 'Saved as a friendly',
  friendlyReasons: {
    season_not_running:
      'The league season wasn’t running when the result arrived.',
    outside_season: 'It was played outside the season’s dates.',
    not_entrants: 'The two players weren’t both in that division.',
    out_of_range:
      'The players were more than 10 positions apart, with no accepted challenge.',
    points_limit:
      'The same two players earn league points from at most 3 matches in 7 days.',
  },
  withdraw: {
    action: 'Withdraw result',
    title: 'Withdraw this result?',
    message:
      'Your opponent won’t be asked to confirm it and no rating will change. You can record the match again.',
    toast: 'Result withdrawn',
  },
  cancel: {
    action: 'Cancel match',
    title: 'Cancel this match?',
    message:
      'It will leave both players’ schedules, and your opponent will be told.',
    toast: 'Match cancelled',
  },
  timeline: {
    title: 'Timeline',
    organizer: 'the organizer',
    reported: 'Recorded by {{name}}',
    disputed: 'Disputed by {{name}}',
    restored: 'Restored by a moderator',
    confirmed: {
      opponent: 'Confirmed by {{name}}',
      automatic: 'Confirmed automatically after 72 hours',
      organizer_entry: 'Confirmed as the organizer’s entry',
      organizer_approval: 'Approved by the organizer',
      moderator: 'Confirmed by a moderator',
    },
  },
};
