import {screen} from '@testing-library/react-native';
import Toast from 'react-native-toast-message';

import {api} from '@/data/api';
import {appForegrounded} from '@/data/connectivity/connectivitySlice';
import {signOut} from '@/data/session/sessionThunks';

import {createHome, createInvite, createScheduledMatch, TOM} from './fixtures';
import {SocialApp} from './SocialApp';

const PUSH = {
  id: 'notification-1',
  title: 'Tom Reyes invites you to play',
  body: 'Pool',
  link: 'cueline://invites/invite-1',
};

let app: SocialApp;

beforeEach(async () => {
  app = await SocialApp.create();
  app.serve('GET /invites/invite-1', createInvite());
});

function setPermission(status: string) {
  app.services.notifications.getPermissionStatus.mockResolvedValue(
    status as never,
  );
  return app.runAction(() => app.phone.dispatch(appForegrounded()));
}

function acceptInvite() {
  return app.runAction(() =>
    app.phone.dispatch(
      api.endpoints.acceptInvite.initiate({inviteId: 'invite-1'}),
    ),
  );
}

function listSentTokens() {
  return app.listRequests('PUT /me/push-token').map(({body}) => body.token);
}

describe('registration', () => {
  test('the gateway and the server receive the same token', () => {
    expect(app.services.push.register.mock.calls).toEqual([listSentTokens()]);
  });

  test('the token survives a restart', async () => {
    await app.phone.restart();

    const [firstToken, secondToken] = listSentTokens();
    expect(secondToken).toBe(firstToken);
  });

  test('a launch without a connection registers later', async () => {
    app.phone.server.isReachable = false;
    await app.phone.restart();

    app.phone.server.isReachable = true;
    await app.runAction(() => app.phone.dispatch(appForegrounded()));

    expect(listSentTokens()).toHaveLength(2);
  });

  test('sign-out unregisters', async () => {
    app.services.push.unregister.mockClear();

    await app.runAction(() => app.phone.dispatch(signOut()));

    expect(app.services.push.unregister).toHaveBeenCalledTimes(1);
  });
});

describe('permission', () => {
  test('it is not requested at launch', async () => {
    await setPermission('undetermined');

    await app.phone.restart();

    expect(app.services.notifications.requestPermission).not.toHaveBeenCalled();
  });

  test.each([
    ['undetermined', 1],
    ['denied', 0],
  ])(
    'while %s, accepting an invite requests it %d times',
    async (status, expectedCount) => {
      await setPermission(status);

      await acceptInvite();

      expect(
        app.services.notifications.requestPermission,
      ).toHaveBeenCalledTimes(expectedCount);
    },
  );

  test('after a denial the inbox leads to the system settings', async () => {
    await setPermission('denied');
    await app.open('/inbox');

    await app.pressControl('Open phone settings');

    expect(app.services.systemSettings.openAppSettings).toHaveBeenCalled();
  });
});

describe('pushes', () => {
  test('a push is displayed', async () => {
    await app.open('/');

    await app.receiveEvent('notification:new', PUSH);

    expect(app.services.notifications.display).toHaveBeenCalledWith(PUSH);
  });

  test('without the permission a push is a toast', async () => {
    const showToast = jest.spyOn(Toast, 'show');
    await setPermission('denied');
    await app.open('/');

    await app.receiveEvent('notification:new', PUSH);

    expect(showToast).toHaveBeenCalledWith(
      expect.objectContaining({text1: PUSH.title}),
    );
  });

  test('a tap opens the linked screen', async () => {
    await app.open('/inbox');

    await app.runAction(() => app.services.push.open(PUSH));

    expect(app.route).toMatchObject({
      name: 'InviteDetail',
      params: {inviteId: 'invite-1'},
    });
  });

  test('a tap that launched the app opens the linked screen', async () => {
    app.services.push.onOpen = handler => {
      handler(PUSH);
      return () => {};
    };

    await app.open('/');

    expect(app.route.name).toBe('InviteDetail');
  });

  test('a tap marks its notification as read', async () => {
    await app.open('/');

    await app.runAction(() => app.services.push.open(PUSH));

    expect(app.listRequests('POST /notifications/read')).toMatchObject([
      {body: {ids: [PUSH.id]}},
    ]);
  });

  test('an unknown link keeps the current screen', async () => {
    await app.open('/inbox');

    await app.runAction(() =>
      app.services.push.open({...PUSH, link: 'cueline://unknown/1'}),
    );

    expect(app.route.name).toBe('Inbox');
  });

  test('a received invite opens without a connection', async () => {
    await app.open('/');
    await app.receiveEvent('invite:new', createInvite());
    app.phone.server.isReachable = false;

    await app.runAction(() => app.services.push.open(PUSH));

    expect(screen.getByText('Tom invites you to play')).toBeOnTheScreen();
  });
});

describe('reminders', () => {
  const listReminders = () => [
    ...app.services.notifications.reminders.values(),
  ];

  beforeEach(() => {
    app.serve(
      'GET /home',
      createHome({upcomingMatches: [createScheduledMatch()]}),
    );
  });

  test('a scheduled match has a reminder an hour before it', async () => {
    await app.open('/');

    expect(listReminders()).toMatchObject([
      {
        title: 'You play Tom Reyes in an hour',
        link: 'cueline://matches/match-1',
        scheduledAt: Date.parse('2099-01-12T18:30:00Z'),
      },
    ]);
  });

  test('only a tournament match with a time has a reminder', async () => {
    const tournamentMatches = ['2099-01-12T19:30:00Z', null].map(
      (scheduledAt, index) => ({
        tournament: {id: `tournament-${index}`, gameType: 'pool', club: null},
        match: {id: `slot-${index}`, scheduledAt},
        opponent: TOM,
      }),
    );
    app.serve('GET /home', createHome({tournamentMatches}));

    await app.open('/');

    expect(listReminders()).toMatchObject([
      {link: 'cueline://tournaments/tournament-0'},
    ]);
  });

  test('cancelling the match removes its reminder', async () => {
    await app.open('/');

    app.serve('GET /home', createHome());
    await app.refetchQueries();

    expect(listReminders()).toEqual([]);
  });

  test('muting invites removes the reminder', async () => {
    await app.open('/');

    app.serve('GET /me/notification-settings', {invites: false});
    await app.refetchQueries();

    expect(listReminders()).toEqual([]);
  });
});

describe('inbox', () => {
  const notification = {
    ...PUSH,
    category: 'invites',
    actor: TOM,
    createdAt: '2027-01-10T12:00:00Z',
    readAt: null,
  };

  beforeEach(() => app.serveList('GET /notifications', [notification]));

  test('opening it marks everything as read once', async () => {
    await app.open('/inbox');

    expect(
      app.listRequests('POST /notifications/read').map(({body}) => body),
    ).toEqual([{}]);
  });

  test('a row stays new for the rest of the visit', async () => {
    await app.open('/inbox');

    app.serveList('GET /notifications', [
      {...notification, readAt: notification.createdAt},
    ]);
    await app.refetchQueries();

    expect(screen.getByText(/^New · /)).toBeOnTheScreen();
  });

  test('a row opens its link', async () => {
    await app.open('/inbox');

    await app.pressControl(/Tom Reyes invites/);

    expect(app.route.name).toBe('InviteDetail');
  });
});
