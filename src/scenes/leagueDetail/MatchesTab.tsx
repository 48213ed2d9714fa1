import {EmptyState} from '@/components/EmptyState';
import {LeagueMatchRow} from '@/components/LeagueMatchRow';
import {PagedList} from '@/components/PagedList';
import {usePageItems} from '@/data/api/pagination';
import {useSeasonMatchPagesInfiniteQuery} from '@/data/leagues/pagedQueries';
import {translateMessage} from '@/i18n';

import {LeagueHeader} from './LeagueHeader';
import type {LeagueSectionProps} from './useLeagueDetailViewModel';

export function MatchesTab({league, viewModel}: LeagueSectionProps) {
  const {season, ownSeason} = league;
  const query = useSeasonMatchPagesInfiniteQuery({seasonId: season.id});
  const matches = usePageItems(query);
  const canRecord = season.status === 'running' && ownSeason?.id === season.id;
  const recordAction = {
    label: translateMessage('leagues.menu.recordResult'),
    requiresWriteAccess: true,
    onPress: () => viewModel.openRecordMatch(league),
  };
  return (
    <PagedList
      query={query}
      items={matches}
      getKey={match => match.id}
      renderItem={match => (
        <LeagueMatchRow
          match={match}
          onPress={() => viewModel.openMatch(match.id)}
        />
      )}
      header={<LeagueHeader league={league} viewModel={viewModel} />}
      empty={
        <EmptyState
          illustration="cue"
          title={translateMessage('leagues.matches.emptyTitle')}
          message={translateMessage('leagues.matches.emptyMessage')}
          action={canRecord ? recordAction : undefined}
        />
      }
    />
  );
}
