import type {Season} from '@/data/api';
import {
  createDefaultSettings,
  validateSettings,
} from '@/data/leagues/seasonSettings';
import {
  formatSeasonDates,
  formatSeasonName,
  formatSeasonStatus,
} from '@/i18n/seasons';

function buildSeason(fields: Partial<Season>) {
  return {
    division: 1,
    number: 4,
    status: 'running',
    startDate: '2027-01-04',
    endDate: '2027-02-28',
    acceptsChallenges: true,
    ...fields,
  } as Season;
}

beforeAll(() => jest.useFakeTimers({now: new Date(2027, 0, 10, 23, 30)}));

test.each([
  [{}, 'Ends 28 Feb'],
  [{acceptsChallenges: false}, 'Final results due'],
  [{status: 'open', startDate: '2027-01-11'}, 'Starts 11 Jan'],
  [{status: 'open', startDate: '2027-01-10'}, 'Starting soon'],
] as const)('formatSeasonStatus of %j is "%s"', (fields, expectedText) => {
  expect(formatSeasonStatus(buildSeason(fields))).toBe(expectedText);
});

test('formatSeasonDates names a past year once', () => {
  const season = buildSeason({startDate: '2026-09-20', endDate: '2026-11-28'});

  expect(formatSeasonDates(season)).toBe('20 Sep – 28 Nov 2026');
});

test('formatSeasonName omits the division of a league that has only one', () => {
  expect(formatSeasonName(buildSeason({}), 1)).toBe('Season 4');
});

test('formatSeasonName keeps the division of one that was removed', () => {
  expect(formatSeasonName(buildSeason({division: 2}), 1)).toBe(
    'Division 2 · Season 4',
  );
});

test('a default season starts today and lasts eight weeks', () => {
  expect(createDefaultSettings()).toMatchObject({
    startDate: '2027-01-10',
    endDate: '2027-03-06',
  });
});

test('validateSettings refuses a last day before the first', () => {
  const settings = {...createDefaultSettings(), endDate: '2027-01-09'};

  expect(validateSettings(settings)).toMatch(/before the first day/);
});
