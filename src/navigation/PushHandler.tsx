import {useMatchReminders} from '@/data/notifications/useMatchReminders';
import {useOpenLink} from '@/data/notifications/useOpenLink';
import {usePushMessages} from '@/data/notifications/usePushMessages';

/** Mount it once the signed-in navigator is ready, because a launching tap is delivered at once. */
export function PushHandler() {
  usePushMessages(useOpenLink());
  useMatchReminders();
  return null;
}
