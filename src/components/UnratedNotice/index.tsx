import type {UnratedReason} from '@/data/api';
import {translateMessage} from '@/i18n';

import {Banner} from '../Banner';

interface UnratedNoticeProps {
  reason: UnratedReason;
  /** False while the match is not yet confirmed. */
  isFinal?: boolean;
}

export function UnratedNotice({reason, isFinal = false}: UnratedNoticeProps) {
  return (
    <Banner
      icon="scale-balance"
      title={translateMessage(
        isFinal ? 'matches.wasUnrated' : 'matches.willBeUnrated',
      )}
      message={`${translateMessage(`matches.unratedReasons.${reason}`)} ${translateMessage('matches.unratedStillCounts')}`}
    />
  );
}
