import {translateMessage} from '@/i18n';

import {ConfirmSheet} from '../ConfirmSheet';

interface DiscardSheetProps {
  isVisible: boolean;
  onDiscard: () => void;
  onClose: () => void;
}

/** Asks before unsaved input is discarded. */
export function DiscardSheet({onDiscard, ...sheet}: DiscardSheetProps) {
  return (
    <ConfirmSheet
      {...sheet}
      isDestructive
      title={translateMessage('common.discard.title')}
      message={translateMessage('common.discard.message')}
      confirmLabel={translateMessage('common.discard.confirm')}
      cancelLabel={translateMessage('common.discard.cancel')}
      onConfirm={onDiscard}
    />
  );
}
