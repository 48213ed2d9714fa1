import {useEffect, useEffectEvent} from 'react';

import {type PushMessage, useServices} from '@/services';
import {showInfoToast} from '@/services/toasts';

import {useMarkNotificationsReadMutation} from '../api';
import {useRealtimeEvent} from '../realtime/hooks';
import {useSuspension} from '../session/hooks';
import {isReminderId} from './reminders';

/** Displays incoming pushes, and passes the link of a tapped one to `openLink`. */
export function usePushMessages(openLink: (link: string) => void): void {
  const {push, notifications, crashReporter} = useServices();
  const {isSuspended} = useSuspension();
  const [markNotificationsRead] = useMarkNotificationsReadMutation();

  async function displayMessage({
    id,
    title,
    body,
    link,
  }: PushMessage): Promise<void> {
    if ((await notifications.getPermissionStatus()) === 'granted') {
      await notifications.display({id, title, body, link});
    } else {
      showInfoToast(title);
    }
  }

  const openMessage = useEffectEvent(({id, link}: PushMessage) => {
    openLink(link);
    if (!isReminderId(id) && !isSuspended) {
      void markNotificationsRead({readRequest: {ids: [id]}});
    }
  });

  useRealtimeEvent<PushMessage>('notification:new', message => {
    displayMessage(message).catch(error => crashReporter.reportError(error));
  });

  useEffect(() => push.onOpen(message => openMessage(message)), [push]);
}
