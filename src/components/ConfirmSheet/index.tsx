import {translateMessage} from '@/i18n';

import {Button} from '../Button';
import {Column} from '../Column';
import {Sheet, type SheetProps} from '../Sheet';

interface ConfirmSheetProps extends SheetProps {
  confirmLabel: string;
  onConfirm: () => void;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
}

/** Stays open after `onConfirm`, so that the caller closes it on success. */
export function ConfirmSheet({
  confirmLabel,
  onConfirm,
  cancelLabel = translateMessage('common.cancel'),
  isDestructive = false,
  isLoading = false,
  children,
  ...sheet
}: ConfirmSheetProps) {
  return (
    <Sheet {...sheet}>
      {children}
      <Column gap="sm">
        <Button
          size="large"
          label={confirmLabel}
          icon={isDestructive ? 'alert-outline' : undefined}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button
          size="large"
          variant="outline"
          label={cancelLabel}
          onPress={sheet.onClose}
        />
      </Column>
    </Sheet>
  );
}
