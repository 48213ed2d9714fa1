import {fireEvent, screen} from '@testing-library/react-native';

import {invalidateTags} from '@/data/api/tags';
import {
  getDefaultTime,
  listHourOptions,
} from '@/scenes/inviteForm/proposedTimes';

import {
  createInvite,
  createProfile,
  createScheduledMatch,
  MIRA,
  TOM,
} from './fixtures';
import {SocialApp} from './SocialApp';

const ACTION_LABELS = [
  'Decline',
  'Counter',
  'Accept',
  'Cancel invite',
  'View counter-offer',
  'View match',
  'Record result',
  'Send a new invite',
];
const SENT = {fromId: MIRA.id, toId: TOM.id, sender: MIRA, recipient: TOM};
const FRIENDLY_FORM_PATH = '/invites/new?opponentId=tom&gameType=snooker';

let app: SocialApp;

beforeEach(async () => {
  app = await SocialApp.create();
  app.serve('GET /players/tom', createProfile('Tom Reyes'));
  app.serve('GET /invites/invite-1', createInvite());
  app.serve('POST /invites', createInvite(SENT));
});

function createAcceptedFields(matchStatus: string) {
  return {
    status: 'accepted',
    matchId: 'match-1',
    match: createScheduledMatch({status: matchStatus}),
  };
}

function listActions() {
  return ACTION_LABELS.filter(name => screen.queryByRole('button', {name}));
}

async function pickTime(time: Date) {
  app.services.dateTimePicker.pickDateTime.mockResolvedValue(time);
  await app.pressControl(/Date and time/);
}

describe('detail', () => {
  test.each([
    ['received', {}, ['Decline', 'Counter', 'Accept']],
    ['received too late', {isTimePassed: true}, ['Decline', 'Counter']],
    ['sent', SENT, ['Cancel invite']],
    [
      'accepted',
      createAcceptedFields('scheduled'),
      ['View match', 'Record result'],
    ],
    ['played', createAcceptedFields('confirmed'), ['View match']],
    [
      'countered',
      {status: 'countered', counterOffer: createInvite()},
      ['View counter-offer'],
    ],
    ['expired', {status: 'expired'}, ['Send a new invite']],
    [
      'from a deleted player',
      {status: 'cancelled', sender: {...TOM, isDeleted: true}},
      [],
    ],
  ])(
    'the actions of an invite that is %s',
    async (_name, fields, expectedActions) => {
      app.serve('GET /invites/invite-1', createInvite(fields));

      await app.open('/invites/invite-1');

      expect(listActions()).toEqual(expectedActions);
    },
  );

  test('declining asks first', async () => {
    await app.open('/invites/invite-1');

    await app.pressControl('Decline');

    expect(screen.getByText('Decline this invite?')).toBeOnTheScreen();
    expect(app.listRequests('POST /invites/invite-1/decline')).toEqual([]);
  });

  test('a reported result replaces Record result', async () => {
    app.serve(
      'GET /invites/invite-1',
      createInvite(createAcceptedFields('scheduled')),
    );
    await app.open('/invites/invite-1');

    app.serve(
      'GET /invites/invite-1',
      createInvite(createAcceptedFields('pending_confirmation')),
    );
    await app.runAction(() => app.phone.dispatch(invalidateTags(['matches'])));

    expect(listActions()).toEqual(['View match']);
  });

  test('a suspended player cannot accept', async () => {
    await app.open('/invites/invite-1', {isReadOnly: true});

    expect(screen.getByRole('button', {name: 'Accept'})).toBeDisabled();
  });
});

describe('form', () => {
  test('the chosen day and hour are sent', async () => {
    jest.setSystemTime(new Date(2027, 0, 10, 12));
    await app.open(FRIENDLY_FORM_PATH);

    await app.pressControl('Tomorrow', 'radio');
    await app.pressControl('20:00', 'radio');
    await app.pressControl('Send invite');

    expect(app.listRequests('POST /invites')[0].body).toEqual({
      toId: 'tom',
      gameType: 'snooker',
      proposedAt: new Date(2027, 0, 11, 20).toISOString(),
    });
  });

  test('an edited form opens the sent invite without asking to discard', async () => {
    await app.open(FRIENDLY_FORM_PATH);
    await pickTime(new Date('2099-01-01'));

    await app.pressControl('Send invite');

    expect(app.route.name).toBe('InviteDetail');
  });

  test('a past time is refused at the field', async () => {
    await app.open(FRIENDLY_FORM_PATH);
    await pickTime(new Date('2020-01-01'));

    await app.pressControl('Send invite');

    expect(screen.getByRole('alert')).toHaveTextContent(/That time has passed/);
  });

  test('a refusal keeps the input', async () => {
    app.refuseRoute('POST /invites');
    await app.open(FRIENDLY_FORM_PATH);
    await pickTime(new Date(2099, 0, 1, 21, 45));

    await app.pressControl('Send invite');

    expect(screen.getByText('1 Jan 2099, 21:45')).toBeOnTheScreen();
  });

  test('an open invite for the same game disables sending', async () => {
    app.serveList('GET /invites', [createInvite({gameType: 'snooker'})]);

    await app.open(FRIENDLY_FORM_PATH);

    expect(screen.getByRole('button', {name: 'Send invite'})).toBeDisabled();
  });

  test('a counter-offer must differ from the invite', async () => {
    await app.open('/invites/invite-1');
    await app.pressControl('Counter');

    await app.pressControl('Send counter-offer');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /Change the time or the club/,
    );
  });

  test('a link cannot invite the player themselves', async () => {
    app.serve('GET /players/mira', createProfile('Mira Holt'));

    await app.open('/invites/new?opponentId=mira');

    expect(screen.getByText('You can’t invite this player')).toBeOnTheScreen();
  });

  test('a double tap opens one form', async () => {
    await app.open('/invites/invite-1');
    const counterButton = screen.getByRole('button', {name: 'Counter'});
    await app.runAction(() => {
      fireEvent.press(counterButton);
      fireEvent.press(counterButton);
    });

    await app.pressControl('Back');

    expect(app.route.name).toBe('InviteDetail');
  });

  describe('when the countered invite is cancelled', () => {
    beforeEach(async () => {
      await app.open('/invites/invite-1');
      await app.pressControl('Counter');
      app.serve('GET /invites/invite-1', createInvite({status: 'cancelled'}));
      await app.refetchQueries();
    });

    test('the counter-offer cannot be sent', () => {
      expect(
        screen.getByRole('button', {name: 'Send counter-offer'}),
      ).toBeDisabled();
    });

    test('the form leads back to the invite', async () => {
      await app.pressControl('Back to the invite');

      expect(screen.getByText('This invite was cancelled')).toBeOnTheScreen();
    });
  });

  test('a challenge uses the season and needs no visible profile', async () => {
    app.refuseRoute('GET /players/tom');
    app.serveList('GET /leagues/mine', [
      {
        seasonId: 'season-1',
        name: 'Ladder',
        gameType: 'pyramid',
        opponents: [{player: TOM}],
      },
    ]);
    await app.open('/invites/new?opponentId=tom&leagueSeasonId=season-1');

    await app.pressControl('Send challenge');

    expect(app.listRequests('POST /invites')[0].body).toMatchObject({
      leagueSeasonId: 'season-1',
      gameType: 'pyramid',
    });
  });

  test('a link without an opponent shows no form', async () => {
    await app.open('/invites/new');

    expect(screen.getByText('You can’t invite this player')).toBeOnTheScreen();
  });
});

describe('suggested times', () => {
  test.each([
    [new Date(2027, 0, 10, 18, 0), new Date(2027, 0, 10, 19)],
    [new Date(2027, 0, 10, 18, 1), new Date(2027, 0, 11, 19)],
  ])('at %s the default is %s', (currentTime, expectedTime) => {
    expect(getDefaultTime(currentTime)).toEqual(expectedTime);
  });

  test('hours that have passed are not offered', () => {
    const currentTime = new Date(2027, 0, 10, 19, 30);

    expect(
      listHourOptions(currentTime, currentTime).map(time => time.getHours()),
    ).toEqual([20, 21]);
  });
});
