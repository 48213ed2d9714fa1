import {translateMessage} from '@/i18n';

import {useAppStatus} from '../AppStatus';
import {Banner} from '../Banner';

export function SuspensionBanner() {
  const {isReadOnly, suspensionReason: reason} = useAppStatus();
  if (!isReadOnly) {
    return null;
  }
  return (
    <Banner
      tone="negative"
      icon="lock-outline"
      title={translateMessage('common.suspended.title')}
      message={
        reason
          ? translateMessage('common.suspended.reason', {reason})
          : translateMessage('common.suspended.noReason')
      }
    />
  );
}
