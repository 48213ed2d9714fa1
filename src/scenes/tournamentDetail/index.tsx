import {Button} from '@/components/Button';
import {ConfirmSheet} from '@/components/ConfirmSheet';
import {IconButton} from '@/components/IconButton';
import {PendingScreen} from '@/components/PendingScreen';
import {isRefused} from '@/components/QueryBoundary/queryStatus';
import {Screen} from '@/components/Screen';
import type {Tournament} from '@/data/api';
import {translateMessage} from '@/i18n';
import type {SceneProps} from '@/navigation/types';

import {BracketTab} from './BracketTab';
import {EntrantsTab} from './EntrantsTab';
import {InfoTab} from './InfoTab';
import {ResultsTab} from './ResultsTab';
import {RoundRobinTab} from './RoundRobinTab';
import {ScheduleTab} from './ScheduleTab';
import {
  useTournamentDetailViewModel,
  type TournamentSectionProps,
} from './useTournamentDetailViewModel';

const TAB_COMPONENTS = {
  results: ResultsTab,
  bracket: BracketTab,
  table: RoundRobinTab,
  schedule: ScheduleTab,
  entrants: EntrantsTab,
  info: InfoTab,
};

function isOpenToViewer({status, myEntry}: Tournament): boolean {
  return status === 'registration' && myEntry === null;
}

function renderFooter({tournament, viewModel}: TournamentSectionProps) {
  const isFull = tournament.entrantCount >= tournament.maxEntrants;
  const canManage = viewModel.isOrganizer && tournament.status !== 'cancelled';
  if (!canManage && !isOpenToViewer(tournament)) {
    return undefined;
  }
  return (
    <>
      {isOpenToViewer(tournament) && (
        <Button
          requiresWriteAccess
          variant="gradient"
          icon={isFull ? undefined : 'plus'}
          label={translateMessage(
            isFull
              ? 'tournamentDetail.register.full'
              : 'tournamentDetail.register.action',
          )}
          isDisabled={isFull}
          isLoading={viewModel.entry.isRegistering}
          onPress={viewModel.entry.submitRegistration}
        />
      )}
      {canManage && (
        <Button
          variant="outline"
          icon="tune-variant"
          label={translateMessage('tournamentDetail.manage')}
          onPress={viewModel.openConsole}
        />
      )}
    </>
  );
}

function WithdrawalSheet({tournament, viewModel}: TournamentSectionProps) {
  const {name, status, myEntry} = tournament;
  const {entry} = viewModel;
  return (
    <ConfirmSheet
      isDestructive
      isVisible={entry.isWithdrawalVisible}
      title={translateMessage('tournamentDetail.withdraw.title', {name})}
      message={translateMessage(
        status === 'registration'
          ? 'tournamentDetail.withdraw.registration'
          : 'tournamentDetail.withdraw.live',
      )}
      confirmLabel={translateMessage('tournamentDetail.withdraw.action')}
      isLoading={entry.isWithdrawing}
      onConfirm={() => myEntry && entry.withdrawEntry(myEntry.id)}
      onClose={() => entry.setIsWithdrawalVisible(false)}
    />
  );
}

export function TournamentDetailScene(props: SceneProps<'TournamentDetail'>) {
  const viewModel = useTournamentDetailViewModel(props);
  const {tournament, query, title} = viewModel;

  if (tournament === undefined || isRefused(query)) {
    return (
      <PendingScreen
        title={title}
        query={query}
        cardHeights={[96, 44]}
        rowCount={6}
      />
    );
  }

  const section = {tournament, viewModel};
  const Tab = TAB_COMPONENTS[viewModel.tab];
  return (
    <Screen
      isScrollable={false}
      title={title}
      actions={
        <IconButton
          icon="share-variant-outline"
          label={translateMessage('tournamentDetail.share')}
          onPress={viewModel.shareTournament}
        />
      }
      footer={renderFooter(section)}>
      <Tab key={tournament.id} {...section} />
      <WithdrawalSheet {...section} />
    </Screen>
  );
}
