export const reputation = {
  title: 'Reputation',
  summary:
    'Opponents see this number on your profile. Only you and moderators see the rest.',
  standing: {good: 'Good standing', warned: 'Warned', suspended: 'Suspended'},
  suspension:
    'Until a moderator lifts the suspension you can’t record matches, send invites or enter events. You can still export or delete your data in Settings.',
  breakdown: 'How it adds up',
  totals: {
    match_played: 'Confirmed matches',
    dispute_upheld: 'Disputes upheld against you',
    report_actioned: 'Reports upheld against you',
  },
  calculation: '{{entryCount}} so far · {{points}} each',
  perEntry: 'None · {{points}} each',
  entries: {
    match_played: 'Confirmed match',
    dispute_upheld: 'Dispute upheld',
    report_actioned: 'Report upheld',
  },
  penalties: 'Penalties',
  notices: 'From moderators',
  noNoticesTitle: 'A clean record',
  noNoticesMessage: 'No warnings and no penalties.',
};
