import dayjs from 'dayjs';

import type {Tournament, TournamentSchedule} from '@/data/api';
import {selectNextStep} from '@/scenes/tournamentConsole/nextStep';

import {createTournamentMatch} from './bracketFactories';

const NEXT_WEEK = dayjs().add(7, 'day').toISOString();
const readyMatch = createTournamentMatch(1, {status: 'ready'});
const calledMatch = createTournamentMatch(2, {status: 'called'});
const freeTable = {number: 2, match: null, proposedMatch: readyMatch};

function selectStepName(
  fields: Partial<Tournament>,
  schedule: Partial<TournamentSchedule> = {},
) {
  const tournament = {
    status: 'registration',
    startsAt: dayjs().add(1, 'hour').toISOString(),
    maxEntrants: 16,
    entrantCount: 8,
    checkedInCount: 0,
    isCheckInOpen: false,
    hasBracket: false,
    openMatchCount: 7,
    ...fields,
  } as Tournament;
  const emptySchedule = {
    version: 1,
    tables: [],
    playing: [],
    reported: [],
    next: [],
    waiting: [],
    waitingCount: 0,
  };
  return selectNextStep(tournament, {...emptySchedule, ...schedule}).name;
}

test.each([
  ['invite', {startsAt: NEXT_WEEK}],
  ['full', {startsAt: NEXT_WEEK, entrantCount: 16}],
  ['addEntrants', {entrantCount: 1}],
  ['openCheckIn', {}],
  ['removeAbsent', {isCheckInOpen: true, checkedInCount: 6}],
  ['generate', {isCheckInOpen: true, checkedInCount: 8}],
  ['start', {hasBracket: true}],
])('before the start, the step is %s', (expectedName, fields) => {
  expect(selectStepName(fields)).toBe(expectedName);
});

test('a report comes before a free table', () => {
  const reported = [createTournamentMatch(3, {status: 'reported'})];

  expect(
    selectStepName({status: 'live'}, {reported, tables: [freeTable]}),
  ).toBe('approve');
});

test('a disputed report is not offered for approval', () => {
  const reported = [createTournamentMatch(3, {status: 'disputed'})];

  expect(selectStepName({status: 'live'}, {reported})).toBe('resolve');
});

test('a free table comes before a result', () => {
  expect(
    selectStepName(
      {status: 'live'},
      {playing: [calledMatch], tables: [freeTable]},
    ),
  ).toBe('call');
});

test('open matches that are not due yet leave nothing to do', () => {
  expect(selectStepName({status: 'live'}, {waiting: [readyMatch]})).toBe(
    'wait',
  );
});
