import type {ModerationAction} from '@/data/api';
import {translateMessage} from '@/i18n';
import type {Tone} from '@/theme';

import type {SheetAction} from '../ActionSheet';
import type {IconName} from '../Icon';

interface ActionTraits {
  icon: IconName;
  tone: Tone;
  /** No player is shown the reason. */
  isReasonPrivate?: boolean;
}

export const ACTION_TRAITS: Record<ModerationAction, ActionTraits> = {
  uphold_dispute: {icon: 'gavel', tone: 'negative'},
  dismiss_dispute: {icon: 'check-circle-outline', tone: 'mutedText'},
  dismiss_report: {
    icon: 'flag-remove-outline',
    tone: 'mutedText',
    isReasonPrivate: true,
  },
  confirm_match: {
    icon: 'check-circle-outline',
    tone: 'positive',
    isReasonPrivate: true,
  },
  void_match: {icon: 'cancel', tone: 'negative'},
  restore_match: {icon: 'restore', tone: 'positive', isReasonPrivate: true},
  warn: {icon: 'alert-outline', tone: 'gold'},
  suspend: {icon: 'lock-outline', tone: 'negative'},
  unsuspend: {icon: 'lock-open-variant-outline', tone: 'positive'},
  remove_photo: {icon: 'image-off-outline', tone: 'gold'},
  remove_name: {icon: 'account-edit-outline', tone: 'gold'},
  reverse_penalty: {icon: 'undo-variant', tone: 'positive'},
  approve_club: {
    icon: 'map-marker-check-outline',
    tone: 'positive',
    isReasonPrivate: true,
  },
  reject_club: {icon: 'map-marker-remove-outline', tone: 'negative'},
  reassign_event: {
    icon: 'account-switch-outline',
    tone: 'mutedText',
    isReasonPrivate: true,
  },
  cancel_event: {
    icon: 'calendar-remove-outline',
    tone: 'negative',
    isReasonPrivate: true,
  },
  edit_city: {icon: 'pencil-outline', tone: 'mutedText', isReasonPrivate: true},
  merge_city: {icon: 'call-merge', tone: 'mutedText', isReasonPrivate: true},
};

/** The rows of an `ActionSheet` that offers `actions`, each with its effect. */
export function buildSheetActions<Action extends ModerationAction>(
  actions: readonly Action[],
  onChoose: (action: Action) => void,
): SheetAction[] {
  return actions.map(action => {
    const name: ModerationAction = action;
    return {
      label: translateMessage(`moderationActions.${name}.label`),
      description: translateMessage(`moderationActions.${name}.effect`),
      icon: ACTION_TRAITS[name].icon,
      isDestructive: ACTION_TRAITS[name].tone === 'negative',
      requiresWriteAccess: true,
      onPress: () => onChoose(action),
    };
  });
}
