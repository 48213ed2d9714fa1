import {fireEvent, screen} from '@testing-library/react-native';

import {AuditLogScene} from '@/scenes/auditLog';
import {MatchDetailScene} from '@/scenes/matchDetail';
import {ModerationCaseScene} from '@/scenes/moderationCase';

import {TestPhone} from '../data/TestPhone';
import {createAccount, createMatch} from '../fakes/FakeApiServer';
import {TOM} from '../social/fixtures';
import {pressButton, renderScene, serveResponse} from './renderScene';

const RESTORE_ROUTE = 'POST /matches/match-1/restore';
const REASON = 'Voided by mistake.';

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.create();
  phone.server.handlers[RESTORE_ROUTE] = () => [200, buildMatch('confirmed')];
  await serveResponse(phone, 'GET /me', {
    ...createAccount('mira'),
    role: 'moderator',
  });
});

/** A match of Ana and Tom, in which the moderator has no part. */
function buildMatch(status: string) {
  return createMatch('match-1', {
    status,
    playerAId: 'ana',
    playerA: {id: 'ana', displayName: 'Ana'},
  });
}

function serveVoidEntry(match: object) {
  const entry = {
    id: 'entry-1',
    action: 'void_match',
    createdAt: '2027-01-10T20:00:00Z',
    moderator: TOM,
    reason: null,
    match,
  };
  return serveResponse(phone, 'GET /moderation/audit-log', {
    items: [entry],
    nextCursor: null,
  });
}

function serveDispute(matchStatus: 'disputed' | 'voided') {
  const isOpen = matchStatus === 'disputed';
  return serveResponse(phone, 'GET /moderation/cases/match-1', {
    summary: {
      id: 'match-1',
      kind: 'dispute',
      isOpen,
      openedAt: '2027-01-10T20:00:00Z',
      match: buildMatch(matchStatus),
      parties: [],
      reports: [],
    },
    actions: isOpen ? ['dismiss_dispute'] : [],
    records: [],
    matches: [],
  });
}

async function restoreMatch() {
  await pressButton('Restore');
  fireEvent.changeText(screen.getByLabelText('Reason'), REASON);
  await pressButton('Restore');
}

function listRestoreBodies() {
  return phone.server.listRequests(RESTORE_ROUTE).map(({body}) => body);
}

describe('the audit log', () => {
  test('restores a match from the entry that voided it', async () => {
    await serveVoidEntry(buildMatch('voided'));
    await renderScene(phone, AuditLogScene);

    await restoreMatch();

    expect(listRestoreBodies()).toEqual([{reason: REASON}]);
  });

  test.each([
    ['is already restored', buildMatch('confirmed')],
    ['the moderator played', createMatch('match-1', {status: 'voided'})],
  ])('does not offer to restore a match that %s', async (_name, match) => {
    await serveVoidEntry(match);

    await renderScene(phone, AuditLogScene);

    expect(screen.getByText('Match voided')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Restore'})).toBeNull();
  });
});

describe('a case', () => {
  test('restores its voided match once it is settled', async () => {
    await serveDispute('voided');
    await renderScene(phone, ModerationCaseScene, {caseId: 'match-1'});

    await restoreMatch();

    expect(listRestoreBodies()).toEqual([{reason: REASON}]);
  });

  test('closes its decision sheet when another moderator settles it', async () => {
    await serveDispute('disputed');
    await renderScene(phone, ModerationCaseScene, {caseId: 'match-1'});
    await pressButton('Decide');
    await pressButton(/Dismiss the dispute/);

    await serveDispute('voided');

    expect(screen.queryByLabelText('Reason')).toBeNull();
  });
});

test.each([
  ['Void', 'confirmed', 'voided'],
  ['Restore', 'voided', 'confirmed'],
])(
  'the %s sheet of a match closes when another moderator acts first',
  async (label, status, nextStatus) => {
    phone.server.handlers['POST /moderation/voids/preview'] = () => [503];
    await serveResponse(phone, 'GET /matches/match-1', buildMatch(status));
    await renderScene(phone, MatchDetailScene, {matchId: 'match-1'});
    await pressButton(new RegExp(label));

    await serveResponse(phone, 'GET /matches/match-1', buildMatch(nextStatus));

    expect(screen.queryByLabelText('Reason')).toBeNull();
  },
);
