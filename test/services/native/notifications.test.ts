import notifee, {AlarmType, AuthorizationStatus} from '@notifee/react-native';

import {createLocalNotifications} from '@/services/native/notifications';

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
const HOUR_MS = 3_600_000;

function createNotifications(
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
) {
  notifee.getNotificationSettings.mockResolvedValue({authorizationStatus});
  return createLocalNotifications(createFakeServices().storage);
}

test.each([
  ['ios', 18, 'NOT_DETERMINED', 'undetermined'],
  ['ios', 18, 'DENIED', 'denied'],
  ['ios', 18, 'PROVISIONAL', 'granted'],
  ['android', 33, 'AUTHORIZED', 'granted'],
  ['android', 33, 'DENIED', 'undetermined'],
  ['android', 32, 'DENIED', 'denied'],
])(
  'before a request on %s %d, %s means %s',
  async (platform, version, status, expectedStatus) => {
    setPlatform(platform, version);

    const notifications = createNotifications(AuthorizationStatus[status]);

    expect(await notifications.getPermissionStatus()).toBe(expectedStatus);
  },
);

test('a refused request on Android 13 is denied', async () => {
  setPlatform('android', 33);

  const notifications = createNotifications(AuthorizationStatus.DENIED);

  expect(await notifications.requestPermission()).toBe('denied');
});

test('a notification has a channel, the small icon and a press action', async () => {
  await createNotifications().display(MESSAGE);

  expect(notifee.displayNotification.mock.lastCall[0].android).toMatchObject({
    channelId: 'activity',
    smallIcon: 'ic_notification',
    pressAction: {id: 'default'},
  });
});

test('nothing is displayed without the permission', async () => {
  await createNotifications(AuthorizationStatus.DENIED).display(MESSAGE);

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test.each([
  ['android', '&lt;b&gt;Tom&lt;/b&gt; &amp; Co'],
  ['ios', '<b>Tom</b> & Co'],
])(
  'markup in a name is displayed as text on %s',
  async (platform, expectedTitle) => {
    setPlatform(platform);

    await createNotifications().display({...MESSAGE, title: '<b>Tom</b> & Co'});

    expect(notifee.displayNotification.mock.lastCall[0].title).toBe(
      expectedTitle,
    );
  },
);

test('a reminder uses an inexact alarm at its time', async () => {
  const scheduledAt = Date.now() + HOUR_MS;

  await createNotifications().scheduleReminder({...MESSAGE, scheduledAt});

  expect(notifee.createTriggerNotification.mock.lastCall[1]).toMatchObject({
    timestamp: scheduledAt,
    alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
  });
});

test('a reminder moved into the past is cancelled', async () => {
  await createNotifications().scheduleReminder({
    ...MESSAGE,
    scheduledAt: Date.now() - HOUR_MS,
  });

  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
  expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith(MESSAGE.id);
});
