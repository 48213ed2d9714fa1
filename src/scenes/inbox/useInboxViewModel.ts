import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import {type Notification, useMarkNotificationsReadMutation} from '@/data/api';
import {usePageItems} from '@/data/api/pagination';
import {useNotificationPagesInfiniteQuery} from '@/data/notifications/notificationsApi';
import {useNotificationPermission} from '@/data/notifications/useNotificationPermission';
import {useOpenLink} from '@/data/notifications/useOpenLink';
import {useSuspension} from '@/data/session/hooks';
import type {SceneProps} from '@/navigation/types';

/** Viewing the inbox clears the badge. The rows that were unread stay marked until it is left. */
function useNewNotificationIds(
  notifications: Notification[] | undefined,
): string[] {
  const isFocused = useIsFocused();
  const {isSuspended} = useSuspension();
  const [markNotificationsRead] = useMarkNotificationsReadMutation();
  const [newIds, setNewIds] = useState<string[]>([]);

  useEffect(() => {
    const unreadIds = (notifications ?? [])
      .filter(({id, readAt}) => readAt === null && !newIds.includes(id))
      .map(({id}) => id);
    if (!isFocused || unreadIds.length === 0) {
      return;
    }
    setNewIds([...newIds, ...unreadIds]);
    if (!isSuspended) {
      void markNotificationsRead({readRequest: {}});
    }
  }, [isFocused, isSuspended, markNotificationsRead, newIds, notifications]);

  return newIds;
}

export function useInboxViewModel({navigation}: SceneProps<'Inbox'>) {
  const query = useNotificationPagesInfiniteQuery({});
  const notifications = usePageItems(query);
  const newIds = useNewNotificationIds(notifications);
  return {
    query,
    notifications,
    isNew: (notification: Notification) => newIds.includes(notification.id),
    permission: useNotificationPermission(),
    openLink: useOpenLink(),
    openPlayers: () => navigation.popTo('Tabs', {screen: 'Players'}),
  };
}
