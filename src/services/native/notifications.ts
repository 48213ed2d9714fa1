import notifee, {
  AlarmType,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import {Platform} from 'react-native';

import type {
  KeyValueStorage,
  LocalNotifications,
  PermissionStatus,
} from '../types';
import {prepareNotification} from './notifeeMessages';

const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested';
const FIRST_ANDROID_API_WITH_PERMISSION = 33;

export function createLocalNotifications(
  storage: KeyValueStorage,
): LocalNotifications {
  /** Android 13 and later report "denied" before the first request too. */
  async function isAndroidRequestPending(): Promise<boolean> {
    return (
      Platform.OS === 'android' &&
      Platform.Version >= FIRST_ANDROID_API_WITH_PERMISSION &&
      (await storage.getItem(PERMISSION_REQUESTED_KEY)) === null
    );
  }

  async function getPermissionStatus(): Promise<PermissionStatus> {
    const {authorizationStatus} = await notifee.getNotificationSettings();
    switch (authorizationStatus) {
      case AuthorizationStatus.NOT_DETERMINED:
        return 'undetermined';
      case AuthorizationStatus.DENIED:
        return (await isAndroidRequestPending()) ? 'undetermined' : 'denied';
      default:
        return 'granted';
    }
  }

  return {
    getPermissionStatus,
    async requestPermission() {
      await notifee.requestPermission();
      await storage.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return getPermissionStatus();
    },
    async display(message) {
      if ((await getPermissionStatus()) === 'granted') {
        await notifee.displayNotification(await prepareNotification(message));
      }
    },
    async scheduleReminder(reminder) {
      const notification = await prepareNotification(reminder);
      if (reminder.scheduledAt <= Date.now()) {
        return notifee.cancelTriggerNotification(reminder.id);
      }
      await notifee.createTriggerNotification(notification, {
        type: TriggerType.TIMESTAMP,
        timestamp: reminder.scheduledAt,
        // An inexact alarm fires in Doze mode and needs no exact-alarm permission.
        alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
      });
    },
    cancelReminder: id => notifee.cancelTriggerNotification(id),
    listReminderIds: () => notifee.getTriggerNotificationIds(),
  };
}
