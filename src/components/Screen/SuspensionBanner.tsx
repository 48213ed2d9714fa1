import {translateMessage} from '@/i18n';

import {useAppStatus} from '../AppStatus';
import {Banner} from '../Banner';

interface SuspensionBannerProps {
  /** True when it does not scroll away, so that a long reason would leave no room for the content. */
  isPinned?: boolean;
}

const PINNED_LINE_COUNT = 2;

export function SuspensionBanner({isPinned = false}: SuspensionBannerProps) {
  const {isReadOnly, suspensionReason: reason} = useAppStatus();
  if (!isReadOnly) {
    return null;
  }
  return (
    <Banner
      tone="negative"
      maximumLineCount={isPinned ? PINNED_LINE_COUNT : undefined}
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
