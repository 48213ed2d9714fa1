import {setLanguage} from '@/i18n';
import {formatDistance} from '@/scenes/clubs/formatDistance';

afterEach(() => setLanguage('en'));

test.each([
  [0, '100 m'],
  [0.33, '300 m'],
  [0.96, '1.0 km'],
  [2.44, '2.4 km'],
  [35.6, '36 km'],
])('%d km reads as %s', (kilometres, expectedText) => {
  expect(formatDistance(kilometres)).toBe(expectedText);
});

test('Russian uses a decimal comma', () => {
  setLanguage('ru');

  expect(formatDistance(2.44)).toBe('2,4 км');
});
