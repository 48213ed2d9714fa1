import {
  formatDate,
  formatDateTime,
  formatLongDate,
  formatOrdinal,
  formatRelativeTime,
  formatSignedNumber,
  setLanguage,
} from '@/i18n';
import {getInitials} from '@/utils/names';

beforeAll(() => jest.useFakeTimers({now: new Date(2027, 0, 10, 23, 30)}));
afterEach(() => setLanguage('en'));

test('formatDate adds the year only outside the current one', () => {
  expect(['2027-01-08', '2026-12-31'].map(formatDate)).toEqual([
    '8 Jan',
    '31 Dec 2026',
  ]);
});

test('formatDateTime names the next calendar day', () => {
  expect(formatDateTime(new Date(2027, 0, 11, 0, 15))).toBe('Tomorrow, 00:15');
});

test('formatLongDate uses the Russian genitive', () => {
  setLanguage('ru');

  expect(formatLongDate('1994-05-17')).toBe('17 мая 1994');
});

test('formatRelativeTime follows the language', () => {
  setLanguage('ru');

  expect(formatRelativeTime(new Date(2027, 0, 12, 23, 30))).toBe('через 2 дня');
});

test('formatOrdinal handles teens and units', () => {
  expect(
    [1, 2, 3, 4, 11, 12, 13, 21, 102, 111].map(formatOrdinal).join(' '),
  ).toBe('1st 2nd 3rd 4th 11th 12th 13th 21st 102nd 111th');
});

test('formatSignedNumber signs everything but zero', () => {
  expect([16, -11, 0].map(formatSignedNumber)).toEqual(['+16', '−11', '0']);
});

test.each([
  ['Mira Holt', 'MH'],
  ['  ana  maria  petrov ', 'AP'],
  ['иван', 'И'],
  ['🎱 Joe', '🎱J'],
])('getInitials(%j) is %s', (displayName, expectedInitials) => {
  expect(getInitials(displayName)).toBe(expectedInitials);
});
