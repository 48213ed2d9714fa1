import notifee, {
  AndroidImportance,
  AndroidStyle,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';

import {translateMessage} from '@/i18n';
import {mainButtonColors} from '@/theme';

import type {PushMessage} from '../types';

/** notifee renders text as HTML on Android, and players choose the names that appear in it. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text
        .replaceAll('&', '&amp;')
        .replaceAll('<', '&lt;')
        .replaceAll('>', '&gt;')
    : text;
}

/** Also creates the Android channel, or renames it after a change of language. */
export async function prepareNotification({
  id,
  title,
  body,
  link,
}: PushMessage): Promise<Notification> {
  const channelId = await notifee.createChannel({
    id: 'activity',
    name: translateMessage('device.notificationChannel'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: {title, body, link},
    android: {
      channelId,
      color: mainButtonColors.center,
      pressAction: {id: 'default'},
      showTimestamp: true,
      smallIcon: 'ic_notification',
      ...(body && {
        style: {type: AndroidStyle.BIGTEXT, text: escapeText(body)},
      }),
    },
    ios: {sound: 'default'},
  };
}

export function parseNotification({
  id,
  data,
}: Notification = {}): PushMessage | null {
  return id && typeof data?.link === 'string'
    ? {id, title: String(data.title), body: String(data.body), link: data.link}
    : null;
}
