import {Column} from '@/components/Column';
import {EmptyState} from '@/components/EmptyState';
import {Icon} from '@/components/Icon';
import {CHANGE_APPEARANCES} from '@/components/LeagueTableRow/movements';
import {ListRow} from '@/components/ListRow';
import {PagedList} from '@/components/PagedList';
import {Text} from '@/components/Text';
import type {FinalPosition, PastSeason} from '@/data/api';
import {usePageItems} from '@/data/api/pagination';
import {usePastSeasonPagesInfiniteQuery} from '@/data/leagues/pagedQueries';
import {formatOrdinal, translateMessage} from '@/i18n';
import {formatSeasonDates} from '@/i18n/seasons';

import {LeagueHeader} from './LeagueHeader';
import type {LeagueSectionProps} from './useLeagueDetailViewModel';

function OwnFinish({position, movement}: FinalPosition) {
  return (
    <Column align="flex-end">
      <Text variant="bodyStrong">
        {translateMessage('common.you')} · {formatOrdinal(position)}
      </Text>
      {movement !== 'stayed' && (
        <Text variant="smallStrong" tone={CHANGE_APPEARANCES[movement].tone}>
          {translateMessage(`leagues.movement.${movement}`)}
        </Text>
      )}
    </Column>
  );
}

function describePastSeason({season, winner}: PastSeason): string {
  const dates = formatSeasonDates(season);
  return winner
    ? `${translateMessage('leagues.pastSeasons.winner', {name: winner.displayName})}\n${dates}`
    : dates;
}

export function PastSeasonsTab({league, viewModel}: LeagueSectionProps) {
  const query = usePastSeasonPagesInfiniteQuery({leagueId: league.id});
  const pastSeasons = usePageItems(query);

  function renderPastSeason(pastSeason: PastSeason) {
    const {season, ownEntry} = pastSeason;
    return (
      <ListRow
        leading={<Icon name="trophy" tone="gold" />}
        title={translateMessage('leagues.season', {number: season.number})}
        subtitle={describePastSeason(pastSeason)}
        trailing={ownEntry ? <OwnFinish {...ownEntry} /> : undefined}
        onPress={() => viewModel.openPastSeason(season)}
      />
    );
  }

  return (
    <PagedList
      query={query}
      items={pastSeasons}
      getKey={({season}) => season.id}
      renderItem={renderPastSeason}
      header={<LeagueHeader league={league} viewModel={viewModel} />}
      empty={
        <EmptyState
          illustration="trophy"
          title={translateMessage('leagues.pastSeasons.emptyTitle')}
          message={translateMessage('leagues.pastSeasons.emptyMessage')}
        />
      }
    />
  );
}
