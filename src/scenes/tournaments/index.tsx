import {EmptyState} from '@/components/EmptyState';
import {GameTypeFilter} from '@/components/GameTypeFilter';
import {IconButton} from '@/components/IconButton';
import {PagedList} from '@/components/PagedList';
import {Screen} from '@/components/Screen';
import {SegmentedControl} from '@/components/SegmentedControl';
import {CardSkeleton} from '@/components/Skeleton';
import {LISTED_STATUSES} from '@/data/tournaments/tournamentPages';
import {translateMessage} from '@/i18n';

import {AreaFilter} from './AreaFilter';
import {TournamentCard} from './TournamentCard';
import {useTournamentsViewModel} from './useTournamentsViewModel';

export function TournamentsScene() {
  const viewModel = useTournamentsViewModel();
  const {isFiltered, status} = viewModel;
  const createAction = {
    label: translateMessage('tournaments.create'),
    onPress: viewModel.openTournamentForm,
    requiresWriteAccess: true,
  };
  const clearAction = {
    label: translateMessage('tournaments.empty.clearFilters'),
    onPress: viewModel.clearFilters,
  };

  return (
    <Screen
      isTabRoot
      isScrollable={false}
      title={translateMessage('tabs.Tournaments')}
      actions={<IconButton icon="plus" {...createAction} />}>
      <PagedList
        appearance="cards"
        query={viewModel.query}
        items={viewModel.tournaments}
        getKey={tournament => tournament.id}
        renderItem={tournament => (
          <TournamentCard
            tournament={tournament}
            onPress={() => viewModel.openTournament(tournament.id)}
          />
        )}
        header={
          <>
            <SegmentedControl
              label={translateMessage('tournaments.statuses.label')}
              options={LISTED_STATUSES.map(value => ({
                value,
                label: translateMessage(`tournaments.statuses.${value}`),
              }))}
              value={status}
              onChange={viewModel.setStatus}
            />
            <GameTypeFilter
              value={viewModel.gameType}
              onChange={viewModel.setGameType}
            />
            <AreaFilter viewModel={viewModel} />
          </>
        }
        skeleton={[0, 1, 2].map(index => (
          <CardSkeleton key={index} height={140} />
        ))}
        empty={
          <EmptyState
            illustration="trophy"
            title={translateMessage(`tournaments.empty.${status}`)}
            message={translateMessage(
              isFiltered
                ? 'tournaments.empty.filteredMessage'
                : 'tournaments.empty.message',
            )}
            action={isFiltered ? clearAction : createAction}
          />
        }
      />
    </Screen>
  );
}
