import {Column} from '@/components/Column';
import {EmptyState} from '@/components/EmptyState';
import {GameTypeFilter} from '@/components/GameTypeFilter';
import {IconButton} from '@/components/IconButton';
import {LeagueCard} from '@/components/LeagueCard';
import {PagedList} from '@/components/PagedList';
import {Screen} from '@/components/Screen';
import {SectionHeader} from '@/components/SectionHeader';
import {CardSkeleton} from '@/components/Skeleton';
import type {LeagueSummary} from '@/data/api';
import {translateMessage} from '@/i18n';

import {useLeaguesViewModel} from './useLeaguesViewModel';

export function LeaguesScene() {
  const viewModel = useLeaguesViewModel();
  const createAction = {
    label: translateMessage('leagues.create'),
    onPress: viewModel.openLeagueForm,
    requiresWriteAccess: true,
  };

  function renderLeague(league: LeagueSummary, index: number) {
    const sectionTitle = viewModel.getSectionTitle(index);
    return (
      <Column gap="md">
        {sectionTitle !== undefined && <SectionHeader title={sectionTitle} />}
        <LeagueCard
          league={league}
          onPress={() => viewModel.openLeague(league)}
        />
      </Column>
    );
  }

  return (
    <Screen
      isTabRoot
      isScrollable={false}
      title={translateMessage('tabs.Leagues')}
      actions={<IconButton icon="plus" {...createAction} />}>
      <GameTypeFilter
        value={viewModel.gameType}
        onChange={viewModel.setGameType}
      />
      <PagedList
        appearance="cards"
        query={viewModel.query}
        items={viewModel.leagues}
        getKey={league => league.group.id}
        renderItem={renderLeague}
        skeleton={[0, 1, 2].map(index => (
          <CardSkeleton key={index} height={112} />
        ))}
        empty={
          <EmptyState
            illustration="rack"
            title={viewModel.emptyTitle}
            message={translateMessage('leagues.empty.message')}
            action={createAction}
          />
        }
      />
    </Screen>
  );
}
