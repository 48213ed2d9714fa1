import {ActionSheet} from '@/components/ActionSheet';
import {ModerationSheet} from '@/components/ModerationSheet';
import {buildSheetActions} from '@/components/ModerationSheet/actions';
import {Text} from '@/components/Text';
import {VoidPreviewSection} from '@/components/VoidPreviewSection';
import {translateMessage} from '@/i18n';

import type {RecordSectionProps} from './useModerationRecordViewModel';

export function RecordSheets({record, viewModel}: RecordSectionProps) {
  const {
    sheet,
    closeSheet,
    playerId,
    playerAction,
    penaltyReversal,
    voiding,
    previewQuery,
  } = viewModel;
  const {matchIds} = viewModel.selection;
  const playerName = (
    <Text variant="bodyStrong">{record.player.displayName}</Text>
  );
  switch (sheet?.type) {
    case 'menu':
      return (
        <ActionSheet
          isVisible
          title={record.player.displayName}
          actions={buildSheetActions(record.actions, action =>
            viewModel.setSheet({type: 'playerAction', action}),
          )}
          onClose={closeSheet}
        />
      );
    case 'playerAction':
      return (
        <ModerationSheet
          action={sheet.action}
          isLoading={playerAction.isSubmitting}
          onSubmit={reason =>
            playerAction.submit({
              playerId,
              playerActionRequest: {action: sheet.action, reason},
            })
          }
          onClose={closeSheet}>
          {playerName}
        </ModerationSheet>
      );
    case 'penalty':
      return (
        <ModerationSheet
          action="reverse_penalty"
          isLoading={penaltyReversal.isSubmitting}
          onSubmit={reason =>
            penaltyReversal.submit({
              penaltyId: sheet.penalty.id,
              moderationReason: {reason},
            })
          }
          onClose={closeSheet}>
          {playerName}
        </ModerationSheet>
      );
    case 'void':
      return (
        <ModerationSheet
          action="void_match"
          label={translateMessage('moderation.record.voidSelected', {
            count: matchIds.length,
          })}
          isDisabled={previewQuery.currentData === undefined}
          isLoading={voiding.isSubmitting}
          onSubmit={reason => voiding.submit({voidRequest: {matchIds, reason}})}
          onClose={closeSheet}>
          {matchIds.length > 0 && <VoidPreviewSection query={previewQuery} />}
        </ModerationSheet>
      );
    default:
      return null;
  }
}
