import {useUpdateNotificationSettingsMutation} from '@/data/account/notificationSettingsApi';
import {
  useGetNotificationSettingsQuery,
  type NotificationSettings,
} from '@/data/api';
import {getErrorMessage} from '@/data/api/errors';
import {showErrorToast} from '@/services/toasts';

export function useNotificationSettings() {
  const query = useGetNotificationSettingsQuery();
  const [updateSettings] = useUpdateNotificationSettingsMutation();

  // Not `useSubmit`, which would ignore a second switch while the first is saved.
  async function setCategoryEnabled(
    category: keyof NotificationSettings,
    isEnabled: boolean,
  ) {
    const {error} = await updateSettings({
      notificationSettingsRequest: {[category]: isEnabled},
    });
    if (error) {
      showErrorToast(getErrorMessage(error));
    }
  }

  return {query, setCategoryEnabled};
}
