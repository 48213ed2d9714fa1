import {Banner} from '@/components/Banner';
import {useNotificationPermission} from '@/data/notifications/useNotificationPermission';
import {translateMessage} from '@/i18n';

export function PermissionBanner() {
  const {status, enableNotifications} = useNotificationPermission();
  if (status === null || status === 'granted') {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      message={translateMessage(`settings.notifications.${status}`)}
      action={{
        label: translateMessage(
          status === 'denied'
            ? 'settings.notifications.openSettings'
            : 'settings.notifications.turnOn',
        ),
        onPress: enableNotifications,
      }}
    />
  );
}
