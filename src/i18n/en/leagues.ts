export const leagues = {
  title: 'League',
  create: 'Create league',
  ownSection: 'Your leagues',
  citySection: 'In {{city}}',
  empty: {
    title: 'No leagues in {{city}} yet',
    filteredTitle: 'No {{game}} leagues in {{city}} yet',
    message: 'Start one and players nearby can join it.',
  },
  division: 'Division {{division}}',
  divisions: 'Divisions',
  divisionCount: {one: '{{count}} division', other: '{{count}} divisions'},
  playerCount: {one: '{{count}} player', other: '{{count}} players'},
  season: 'Season {{number}}',
  status: {
    open: 'Starts {{date}}',
    waiting: 'Starting soon',
    running: 'Ends {{date}}',
    awaitingResults: 'Final results due',
    cancelled: 'League ended',
  },
  zone: {
    promoted: 'Promotion place',
    relegated: 'Relegation place',
  },
  movement: {promoted: 'Promoted', relegated: 'Relegated'},
  tabs: {
    label: 'League sections',
    table: 'Table',
    matches: 'Matches',
    pastSeasons: 'Past seasons',
  },
  table: {
    points: {one: 'pt', other: 'pts'},
    record: 'Won {{won}} of {{played}}',
    rowLabel:
      '{{position}}, {{name}}, points {{points}}, rating {{rating}}, won {{won}} of {{played}}',
    challenge: 'Challenge',
    challengePlayer: 'Challenge {{name}}',
    showNearby: 'Show players near me',
    showAll: 'Show the whole table',
    promoted: {one: 'Top player goes up', other: 'Top {{count}} go up'},
    relegated: {
      one: 'Bottom player goes down',
      other: 'Bottom {{count}} go down',
    },
    emptyTitle: 'No players here yet',
    emptyMessage: 'The table fills up as players join or change division.',
  },
  matches: {
    emptyTitle: 'No matches yet',
    emptyMessage: 'Results of this season will show here.',
    scheduled: 'Scheduled',
    pending: 'Pending',
    disputed: 'Disputed',
  },
  pastSeasons: {
    emptyTitle: 'No past seasons yet',
    emptyMessage: 'Final tables are kept here when a season closes.',
    winner: 'Won by {{name}}',
  },
  notices: {
    closed: 'This season is over. This is the final table.',
    showCurrent: 'Go to the current season',
    cancelled: 'This league has ended. Its tables stay here.',
    awaitingResults:
      'The last day has passed. Results confirmed by {{time}} still count.',
    removed:
      'The organizer removed you from this season. You can join the next one.',
    playsElsewhere: 'You play in {{season}}.',
    showOwnTable: 'Show my table',
    open: 'Challenges open when the organizer starts the season.',
  },
  about: {
    title: 'About this league',
    organizer: 'Organizer',
    points: 'A win earns 3 points. Rating breaks ties.',
    range: 'Challenge players up to 10 places above or below you.',
    limit: 'Up to 3 matches a week against one player earn points.',
  },
  menu: {
    recordResult: 'Record result',
    manage: 'Manage league',
    share: 'Share league',
  },
  join: {
    league: 'Join league',
    division: 'Join Division {{division}}',
    success: 'You’re in. Good luck!',
  },
  leave: {
    action: 'Leave league',
    title: 'Leave {{name}}?',
    message:
      'Your unplayed challenges are cancelled, and your opponents keep their points. If you rejoin this season, you get your points back.',
    success: 'You left the league',
  },
};
