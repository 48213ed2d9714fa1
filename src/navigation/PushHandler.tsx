import {useInvitePrefetch} from '@/data/invites/useInviteCache';
import {useMatchReminders} from '@/data/notifications/useMatchReminders';
import {useOpenLink} from '@/data/notifications/useOpenLink';
import {usePushMessages} from '@/data/notifications/usePushMessages';

/** Render it after the navigator, which must be mounted when a launching tap is delivered. */
export function PushHandler() {
  usePushMessages(useOpenLink());
  useInvitePrefetch();
  useMatchReminders();
  return null;
}
