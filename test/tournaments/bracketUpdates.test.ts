import {applyBracketUpdate} from '@/data/tournaments/bracketUpdates';

import {
  createBracket,
  createSide,
  createTournamentMatch,
  createUpdate,
  TOURNAMENT_ID,
} from './bracketFactories';

const UNFILTERED = {tournamentId: TOURNAMENT_ID};
const bracket = createBracket(4);
const finishedMatch = {...bracket.matches[0], status: 'finished' as const};

function listNumbers({matches}) {
  return matches.map(match => match.number);
}

test('the next version replaces its matches in order of play', () => {
  const update = createUpdate(2, {matches: [finishedMatch]});

  const updatedBracket = applyBracketUpdate(bracket, update, UNFILTERED);

  expect(updatedBracket.version).toBe(2);
  expect(updatedBracket.matches).toEqual([
    finishedMatch,
    ...bracket.matches.slice(1),
  ]);
});

test.each([
  ['an older version', 0],
  ['the same version', 1],
  ['a version after a gap', 3],
])('%s is not applied', (_description, version) => {
  const update = createUpdate(version, {matches: [finishedMatch]});

  expect(applyBracketUpdate(bracket, update, UNFILTERED)).toBe(bracket);
});

test('a new match is added', () => {
  const update = createUpdate(2, {matches: [createTournamentMatch(4)]});

  expect(listNumbers(applyBracketUpdate(bracket, update, UNFILTERED))).toEqual([
    1, 2, 3, 4,
  ]);
});

test('a removed match is deleted', () => {
  const update = createUpdate(2, {removedMatchIds: ['match-3']});

  expect(listNumbers(applyBracketUpdate(bracket, update, UNFILTERED))).toEqual([
    1, 2,
  ]);
});

test('a bracket of one round excludes matches of other rounds', () => {
  const update = createUpdate(2, {
    matches: [
      createTournamentMatch(4, {round: 1}),
      createTournamentMatch(5, {round: 2}),
    ],
  });

  const updatedBracket = applyBracketUpdate({...bracket, matches: []}, update, {
    ...UNFILTERED,
    round: 2,
  });

  expect(listNumbers(updatedBracket)).toEqual([5]);
});

test('a bracket of one entrant excludes matches of other entrants', () => {
  const update = createUpdate(2, {
    matches: [
      createTournamentMatch(4, {sideB: createSide(1)}),
      createTournamentMatch(5),
    ],
  });

  const updatedBracket = applyBracketUpdate({...bracket, matches: []}, update, {
    ...UNFILTERED,
    entryId: 'entry-1',
  });

  expect(listNumbers(updatedBracket)).toEqual([4]);
});
