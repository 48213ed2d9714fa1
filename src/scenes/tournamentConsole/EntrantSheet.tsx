import {useState} from 'react';

import {ConfirmSheet} from '@/components/ConfirmSheet';
import {ListGroup} from '@/components/ListGroup';
import {ListRow} from '@/components/ListRow';
import {QueryBoundary} from '@/components/QueryBoundary';
import {SectionHeader} from '@/components/SectionHeader';
import {Sheet} from '@/components/Sheet';
import {ListSkeleton} from '@/components/Skeleton';
import {
  useReinstateEntryMutation,
  useWithdrawEntryMutation,
  type TournamentEntry,
} from '@/data/api';
import {useLiveBracket} from '@/data/tournaments/liveQueries';
import {useSubmit} from '@/data/useSubmit';
import {translateMessage} from '@/i18n';

import {formatEntryDetail} from './descriptions';
import {MatchList} from './MatchList';
import {useCommandOptions} from './useConsoleCommands';
import type {ConsoleProps} from './useTournamentConsoleViewModel';

interface EntrantSheetProps extends ConsoleProps {
  entry: TournamentEntry;
}

type EntryChange = 'remove' | 'withdraw' | 'reinstate';

const CHANGE_ICONS = {
  remove: 'account-remove-outline',
  withdraw: 'exit-run',
  reinstate: 'account-reactivate-outline',
} as const;

function getAvailableChange({
  viewModel,
  entry,
}: EntrantSheetProps): EntryChange | null {
  switch (viewModel.tournament.status) {
    case 'registration':
      return 'remove';
    case 'live':
      return entry.isWithdrawn ? 'reinstate' : 'withdraw';
    default:
      return null;
  }
}

function EntrantMatches({viewModel, entry}: EntrantSheetProps) {
  const query = useLiveBracket({
    tournamentId: entry.tournamentId,
    entryId: entry.id,
  });
  return (
    <>
      <SectionHeader
        title={translateMessage('tournamentConsole.tabs.matches')}
      />
      <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={3} />}>
        {({matches}) => (
          <MatchList
            viewModel={viewModel}
            matches={matches}
            onPress={viewModel.openMatch}
          />
        )}
      </QueryBoundary>
    </>
  );
}

function ChangeSheet({
  viewModel,
  entry,
  change,
}: EntrantSheetProps & {change: EntryChange}) {
  const options = useCommandOptions(
    `tournamentConsole.entrants.${change}.success`,
    viewModel.closeSheet,
  );
  const withdrawal = useSubmit(useWithdrawEntryMutation(), options);
  const reinstatement = useSubmit(useReinstateEntryMutation(), options);
  const command = change === 'reinstate' ? reinstatement : withdrawal;
  return (
    <ConfirmSheet
      isVisible
      isDestructive={change !== 'reinstate'}
      title={translateMessage(`tournamentConsole.entrants.${change}.title`, {
        name: entry.displayName,
      })}
      message={translateMessage(`tournamentConsole.entrants.${change}.message`)}
      confirmLabel={translateMessage(
        `tournamentConsole.entrants.${change}.action`,
      )}
      isLoading={command.isSubmitting}
      onConfirm={() =>
        command.submit({tournamentId: entry.tournamentId, entryId: entry.id})
      }
      onClose={viewModel.closeSheet}
    />
  );
}

export function EntrantSheet(props: EntrantSheetProps) {
  const {viewModel, entry} = props;
  const {player, seed} = entry;
  const [chosenChange, chooseChange] = useState<EntryChange>();
  const change = getAvailableChange(props);
  const visiblePlayer = player?.isDeleted ? null : player;

  if (chosenChange) {
    return <ChangeSheet {...props} change={chosenChange} />;
  }
  return (
    <Sheet
      isVisible
      title={entry.displayName}
      message={[
        translateMessage('tournaments.seed', {seed}),
        formatEntryDetail(entry),
      ]
        .filter(Boolean)
        .join(' · ')}
      onClose={viewModel.closeSheet}>
      {(visiblePlayer || change) && (
        <ListGroup>
          {visiblePlayer && (
            <ListRow
              icon="account-outline"
              title={translateMessage('tournamentConsole.entrants.viewProfile')}
              onPress={() => viewModel.openPlayer(visiblePlayer.id)}
            />
          )}
          {change && (
            <ListRow
              requiresWriteAccess
              icon={CHANGE_ICONS[change]}
              tone={change === 'reinstate' ? undefined : 'negative'}
              title={translateMessage(
                `tournamentConsole.entrants.${change}.action`,
              )}
              trailing={null}
              onPress={() => chooseChange(change)}
            />
          )}
        </ListGroup>
      )}
      {change !== 'remove' && <EntrantMatches {...props} />}
    </Sheet>
  );
}
