import notifee, {EventType} from '@notifee/react-native';
import {waitFor} from '@testing-library/react-native';

import {prepareNotification} from '@/services/native/notifeeMessages';
import {createPushGateway} from '@/services/native/pushGateway';

import {createFakeServices} from '../../fakes/createFakeServices';
import {setPlatform} from './setPlatform';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const MESSAGE = {
  id: 'n1',
  title: 'Tom invited you',
  body: 'Pool',
  link: 'invites/1',
};

const handler = jest.fn();
let gateway;

async function emitEvent(subscription, type = EventType.PRESS) {
  const [listener] = subscription.mock.lastCall;
  await listener({
    type,
    detail: {notification: await prepareNotification(MESSAGE)},
  });
}

beforeEach(() => {
  setPlatform('ios');
  gateway = createPushGateway(createFakeServices().storage);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'a press from %s opens the message',
  async name => {
    gateway.onOpen(handler);

    await emitEvent(notifee[name]);

    expect(handler.mock.calls).toEqual([[MESSAGE]]);
  },
);

test('a dismissal opens nothing', async () => {
  gateway.onOpen(handler);

  await emitEvent(notifee.onForegroundEvent, EventType.DISMISSED);

  expect(handler).not.toHaveBeenCalled();
});

test('a press before the first subscription is delivered once', async () => {
  await emitEvent(notifee.onBackgroundEvent);

  gateway.onOpen(handler)();
  gateway.onOpen(handler);

  expect(handler.mock.calls).toEqual([[MESSAGE]]);
});

test('the notification that launched the app on Android is opened', async () => {
  setPlatform('android');
  notifee.getInitialNotification.mockResolvedValueOnce({
    notification: await prepareNotification(MESSAGE),
  });

  gateway.onOpen(handler);

  await waitFor(() => expect(handler.mock.calls).toEqual([[MESSAGE]]));
});

test('unregistering removes notifications and reminders', async () => {
  await gateway.unregister();

  expect(notifee.cancelAllNotifications).toHaveBeenCalled();
});

test.each([
  ['first-token', 0],
  ['second-token', 1],
])(
  'registering %s after first-token removes notifications %d times',
  async (token, expectedCallCount) => {
    await gateway.register('first-token');

    await gateway.register(token);

    expect(notifee.cancelAllNotifications).toHaveBeenCalledTimes(
      expectedCallCount,
    );
  },
);
