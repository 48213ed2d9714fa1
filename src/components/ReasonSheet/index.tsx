import {useState} from 'react';

import {translateMessage} from '@/i18n';

import {Button} from '../Button';
import {DiscardSheet} from '../DiscardSheet';
import {Sheet, type SheetProps} from '../Sheet';
import {TextField} from '../TextField';

interface ReasonSheetProps extends SheetProps {
  label: string;
  placeholder?: string;
  submitLabel: string;
  onSubmit: (reason: string) => void;
  minimumLength?: number;
  maximumLength?: number;
  isLoading?: boolean;
  isDisabled?: boolean;
}

function OpenReasonSheet({
  label,
  placeholder,
  submitLabel,
  onSubmit,
  minimumLength = 10,
  maximumLength = 500,
  isLoading = false,
  isDisabled = false,
  isDismissible = true,
  onClose,
  children,
  ...sheet
}: ReasonSheetProps) {
  const [text, setText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isDiscardAsked, setIsDiscardAsked] = useState(false);
  const reason = text.trim();
  const isTooShort = Array.from(reason).length < minimumLength;

  function submitReason() {
    setHasSubmitted(true);
    if (!isTooShort) {
      onSubmit(reason);
    }
  }

  if (isDiscardAsked) {
    return (
      <DiscardSheet
        isVisible
        onDiscard={onClose}
        onClose={() => setIsDiscardAsked(false)}
      />
    );
  }
  return (
    <Sheet
      {...sheet}
      isDismissible={isDismissible && reason === ''}
      onClose={reason === '' ? onClose : () => setIsDiscardAsked(true)}>
      {children}
      <TextField
        multiline
        label={label}
        placeholder={placeholder}
        value={text}
        maxLength={maximumLength}
        hint={`${text.length} / ${maximumLength}`}
        error={
          hasSubmitted && isTooShort
            ? translateMessage('common.tooShort', {count: minimumLength})
            : undefined
        }
        onChangeText={setText}
      />
      <Button
        size="large"
        label={submitLabel}
        isLoading={isLoading}
        isDisabled={isDisabled}
        onPress={submitReason}
      />
    </Sheet>
  );
}

/** Keeps the text after `onSubmit` until the caller closes it, so a refusal loses nothing. */
export function ReasonSheet(props: ReasonSheetProps) {
  return props.isVisible ? <OpenReasonSheet {...props} /> : null;
}
