export const rankings = {
  title: 'Rankings',
  areaTitle: '{{area}} rankings',
  area: 'Area',
  ownPosition: 'You’re {{position}} of {{playerCount}}',
  notRanked: 'You’re not ranked yet',
  teaser: 'See who leads and follow them',
  requirement:
    'Play {{matchCount}} rated matches against {{opponentCount}} opponents.',
  matchProgress: 'Matches {{value}} of {{maximum}}',
  opponentProgress: 'Opponents {{value}} of {{maximum}}',
  podiumLabel: '{{position}}: {{name}}, {{rating}}',
  emptyTitle: 'The top spot is open',
  emptyMessage: 'Nobody here is ranked in this game yet.',
  record: 'Record match',
};
