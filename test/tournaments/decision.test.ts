import {requiresConfirmation} from '@/scenes/tournamentConsole/decision';

import {createSide, createTournamentMatch} from './bracketFactories';

const sides = {sideA: createSide(1), sideB: createSide(2)};
const readyMatch = createTournamentMatch(1, {...sides, status: 'ready'});
const finishedMatch = createTournamentMatch(1, {
  ...sides,
  status: 'finished',
  winnerEntryId: 'entry-1',
  framesA: 5,
  framesB: 3,
});

test('a first result is saved without a question', () => {
  expect(
    requiresConfirmation(readyMatch, {type: 'score', framesA: 2, framesB: 5}),
  ).toBe(false);
});

test('other frames for the same winner are saved without a question', () => {
  expect(
    requiresConfirmation(finishedMatch, {
      type: 'score',
      framesA: 5,
      framesB: 1,
    }),
  ).toBe(false);
});

test('another winner must be confirmed', () => {
  expect(
    requiresConfirmation(finishedMatch, {
      type: 'score',
      framesA: 3,
      framesB: 5,
    }),
  ).toBe(true);
});

test('a walkover that discards a score must be confirmed', () => {
  expect(
    requiresConfirmation(finishedMatch, {
      type: 'walkover',
      winnerEntryId: 'entry-1',
    }),
  ).toBe(true);
});
