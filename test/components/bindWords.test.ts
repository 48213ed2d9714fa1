import {bindWords} from '@/components/Text/bindWords';

test.each([
  ['Ends 6 Feb', 'Ends 6~Feb'],
  ['через 3 дня', 'через 3~дня'],
  ['You’re on table 3', 'You’re on table~3'],
  ['Match 14 · Called', 'Match~14~· Called'],
  ['Mira Holt 5–3 Tom Reyes', 'Mira Holt 5–3 Tom Reyes'],
  ['your 1367 against 1436', 'your 1367 against 1436'],
])('"%s" has no-break spaces at the tildes of "%s"', (text, expected) => {
  expect(bindWords(text)).toBe(expected.replaceAll('~', '\u00A0'));
});
