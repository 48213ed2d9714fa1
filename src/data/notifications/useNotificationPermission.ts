import {useServices} from '@/services';

import {useAppDispatch, useAppSelector} from '../store/hooks';
import {permissionRead, selectPermissionStatus} from './permissionSlice';

export function useNotificationPermission() {
  const dispatch = useAppDispatch();
  const {notifications, systemSettings} = useServices();
  const status = useAppSelector(selectPermissionStatus);

  /** Shows the system's prompt; after a denial, only its settings can grant the permission. */
  async function enableNotifications(): Promise<void> {
    if (status === 'denied') {
      await systemSettings.openAppSettings();
    } else {
      dispatch(permissionRead(await notifications.requestPermission()));
    }
  }

  return {status, enableNotifications};
}
