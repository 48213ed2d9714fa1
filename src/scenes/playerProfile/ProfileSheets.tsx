import {ActionSheet, type SheetAction} from '@/components/ActionSheet';
import {ConfirmSheet} from '@/components/ConfirmSheet';
import {ReportSheet} from '@/components/ReportSheet';
import {translateMessage} from '@/i18n';

import type {ProfileSectionProps} from './usePlayerProfileViewModel';

export function ProfileSheets({player, viewModel}: ProfileSectionProps) {
  const closeSheet = () => viewModel.setVisibleSheet(null);
  const shareAction: SheetAction = {
    label: translateMessage('players.profile.share'),
    icon: 'share-variant',
    onPress: () => viewModel.shareProfile(player),
  };
  const recordAction: SheetAction = {
    label: translateMessage('moderation.record.title'),
    icon: 'shield-account-outline',
    onPress: viewModel.openModerationRecord,
  };
  const opponentActions: SheetAction[] = [
    {
      label: translateMessage('players.profile.record'),
      icon: 'plus-circle-outline',
      requiresWriteAccess: true,
      isDisabled: !player.isActive,
      onPress: viewModel.openRecordMatch,
    },
    {
      label: translateMessage('players.profile.report'),
      icon: 'flag-outline',
      requiresWriteAccess: true,
      onPress: viewModel.reportForm.open,
    },
    {
      label: translateMessage('players.profile.block'),
      icon: 'account-cancel-outline',
      requiresWriteAccess: true,
      isDestructive: true,
      onPress: () => viewModel.setVisibleSheet('block'),
    },
  ];
  return (
    <>
      <ActionSheet
        isVisible={viewModel.visibleSheet === 'menu'}
        title={player.displayName}
        actions={[
          shareAction,
          ...(viewModel.isModerator ? [recordAction] : []),
          ...(viewModel.isOwn ? [] : opponentActions),
        ]}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isDestructive
        isVisible={viewModel.visibleSheet === 'block'}
        title={translateMessage('players.block.title', {
          name: player.displayName,
        })}
        message={translateMessage('players.block.message')}
        confirmLabel={translateMessage('players.block.confirm')}
        isLoading={viewModel.isBlocking}
        onConfirm={viewModel.blockPlayer}
        onClose={closeSheet}
      />
      <ReportSheet form={viewModel.reportForm} />
    </>
  );
}
