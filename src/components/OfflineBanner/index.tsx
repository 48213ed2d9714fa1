import {translateMessage} from '@/i18n';

import {useAppStatus} from '../AppStatus';
import {Banner} from '../Banner';

/** Warns at the top of a form that cannot be sent while the app is offline. */
export function OfflineBanner() {
  const {isOffline} = useAppStatus();
  return isOffline ? (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      message={translateMessage('common.offlineForm')}
    />
  ) : null;
}
