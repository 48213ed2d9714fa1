import {ActionSheet, type SheetAction} from '@/components/ActionSheet';
import {ConfirmSheet} from '@/components/ConfirmSheet';
import {translateMessage} from '@/i18n';

import type {LeagueSectionProps} from './useLeagueDetailViewModel';

function listMenuActions({league, viewModel}: LeagueSectionProps) {
  const {group, ownSeason} = league;
  const actions: SheetAction[] = [];
  if (ownSeason?.status === 'running') {
    actions.push({
      label: translateMessage('leagues.menu.recordResult'),
      icon: 'plus',
      requiresWriteAccess: true,
      onPress: () => viewModel.openRecordMatch(league),
    });
  }
  if (group.organizerId === viewModel.accountId && !group.isCancelled) {
    actions.push({
      label: translateMessage('leagues.menu.manage'),
      icon: 'tune-variant',
      onPress: viewModel.openConsole,
    });
  }
  actions.push({
    label: translateMessage('leagues.menu.share'),
    icon: 'share-variant',
    onPress: () => viewModel.shareLeague({id: league.id, name: group.name}),
  });
  if (viewModel.canLeave) {
    actions.push({
      label: translateMessage('leagues.leave.action'),
      icon: 'exit-to-app',
      isDestructive: true,
      requiresWriteAccess: true,
      onPress: () => viewModel.setSheet('leave'),
    });
  }
  return actions;
}

export function LeagueSheets({league, viewModel}: LeagueSectionProps) {
  const {name} = league.group;
  const closeSheet = () => viewModel.setSheet(null);
  return (
    <>
      <ActionSheet
        isVisible={viewModel.sheet === 'menu'}
        title={name}
        actions={listMenuActions({league, viewModel})}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isDestructive
        isVisible={viewModel.sheet === 'leave'}
        title={translateMessage('leagues.leave.title', {name})}
        message={translateMessage('leagues.leave.message')}
        confirmLabel={translateMessage('leagues.leave.action')}
        isLoading={viewModel.isLeaving}
        onConfirm={viewModel.leaveLeague}
        onClose={closeSheet}
      />
    </>
  );
}
