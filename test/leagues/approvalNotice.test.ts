import type {Match} from '@/data/api';
import {buildApprovalNotice} from '@/scenes/leagueConsole/approvalNotice';

import {createMatch} from '../fakes/FakeApiServer';

/** A result that Mira reported and Tom has to confirm. */
function createPendingMatch(fields = {}) {
  return createMatch('match', {
    status: 'pending_confirmation',
    reporterId: 'mira',
    confirmerId: 'tom',
    isUnderReview: false,
    autoConfirmsAt: '2030-01-01T00:00:00Z',
    ...fields,
  }) as Match;
}

test.each([
  ['the organizer played', 'mira', {}, /match you played in/],
  [
    'the organizer entered it',
    'olga',
    {reporterId: 'olga'},
    /entered yourself/,
  ],
  ['the confirmer has not taken part', 'olga', {}, /Tom has taken part/],
  [
    'it is disputed',
    'mira',
    {status: 'disputed', autoConfirmsAt: null},
    /disputed/,
  ],
  [
    'it is under review',
    'olga',
    {isUnderReview: true, autoConfirmsAt: null},
    /under review/,
  ],
])('the reason says that %s', (_, organizerId, fields, expectedReason) => {
  const {reason} = buildApprovalNotice(createPendingMatch(fields), organizerId);

  expect(reason).toMatch(expectedReason);
});

test.each([
  ['the confirmer', 'olga', {}, /^Only Tom can confirm/],
  ['the organizer as a player', 'tom', {}, /^Answer it as a player/],
  ['a moderator', 'olga', {autoConfirmsAt: null}, /^A moderator/],
])('the next step is left to %s', (_, organizerId, fields, expectedStep) => {
  const {nextStep} = buildApprovalNotice(
    createPendingMatch(fields),
    organizerId,
  );

  expect(nextStep).toMatch(expectedStep);
});
