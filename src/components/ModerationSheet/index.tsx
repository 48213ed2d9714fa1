import type {ReactNode} from 'react';

import type {ModerationAction} from '@/data/api';
import {translateMessage} from '@/i18n';

import {ReasonSheet} from '../ReasonSheet';
import {ACTION_TRAITS} from './actions';

interface ModerationSheetProps {
  action: ModerationAction;
  /** Replaces the action's name as the title and on the button. */
  label?: string;
  /** True while a choice or the void preview is missing. */
  isDisabled?: boolean;
  isDismissible?: boolean;
  isLoading: boolean;
  onSubmit: (reason: string) => void;
  onClose: () => void;
  children?: ReactNode;
}

const MINIMUM_REASON_LENGTH = 3;

/** States the effect of a moderator's action and asks for its reason. */
export function ModerationSheet({
  action,
  label = translateMessage(`moderationActions.${action}.label`),
  ...sheet
}: ModerationSheetProps) {
  return (
    <ReasonSheet
      {...sheet}
      isVisible
      title={label}
      submitLabel={label}
      message={translateMessage(`moderationActions.${action}.effect`)}
      label={translateMessage('moderation.reason.label')}
      placeholder={translateMessage(
        ACTION_TRAITS[action].isReasonPrivate
          ? 'moderation.reason.logPlaceholder'
          : 'moderation.reason.playerPlaceholder',
      )}
      minimumLength={MINIMUM_REASON_LENGTH}
    />
  );
}
