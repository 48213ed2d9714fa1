import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {LeagueCard} from '@/components/LeagueCard';
import {PagedList} from '@/components/PagedList';
import {Screen} from '@/components/Screen';
import {SegmentedControl} from '@/components/SegmentedControl';
import {CardSkeleton} from '@/components/Skeleton';
import {translateMessage} from '@/i18n';

import {OrganizedTournamentCard} from './OrganizedTournamentCard';
import {
  useOrganizerConsoleViewModel,
  type EventKind,
} from './useOrganizerConsoleViewModel';

const EVENT_KINDS: EventKind[] = ['leagues', 'tournaments'];

export function OrganizerConsoleScene() {
  const viewModel = useOrganizerConsoleViewModel();
  const {kind} = viewModel;
  const listProps = {
    appearance: 'cards' as const,
    skeleton: [0, 1, 2].map(index => <CardSkeleton key={index} height={112} />),
    empty: (
      <EmptyState
        illustration={kind === 'leagues' ? 'rack' : 'trophy'}
        title={translateMessage(`organizerConsole.${kind}.emptyTitle`)}
        message={translateMessage(`organizerConsole.${kind}.emptyMessage`)}
      />
    ),
  };
  return (
    <Screen
      isScrollable={false}
      title={translateMessage('organizerConsole.title')}
      footer={
        <Button
          requiresWriteAccess
          variant="gradient"
          icon="plus"
          label={translateMessage(`organizerConsole.${kind}.create`)}
          onPress={viewModel.openForm}
        />
      }>
      <SegmentedControl
        label={translateMessage('organizerConsole.title')}
        options={EVENT_KINDS.map(value => ({
          value,
          label: translateMessage(`organizerConsole.${value}.title`),
        }))}
        value={kind}
        onChange={viewModel.setKind}
      />
      {kind === 'leagues' ? (
        <PagedList
          key={kind}
          {...listProps}
          query={viewModel.leagueQuery}
          items={viewModel.leagues}
          getKey={league => league.group.id}
          renderItem={league => (
            <LeagueCard
              league={{...league, ownRow: null}}
              onPress={() => viewModel.openLeague(league.id)}
            />
          )}
        />
      ) : (
        <PagedList
          key={kind}
          {...listProps}
          query={viewModel.tournamentQuery}
          items={viewModel.tournaments}
          getKey={tournament => tournament.id}
          renderItem={tournament => (
            <OrganizedTournamentCard
              tournament={tournament}
              onPress={() => viewModel.openTournament(tournament)}
            />
          )}
        />
      )}
    </Screen>
  );
}
