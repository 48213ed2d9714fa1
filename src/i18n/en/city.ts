export const city = {
  label: 'City',
  hint: 'For local rankings, leagues and tournaments.',
  newHint: 'This city is new here: you’ll be its first player.',
  required: 'Enter the city where you play.',
  regionLabel: 'Region (optional)',
  regionHint: 'For regional tournaments and rankings.',
};
