import {Banner} from '@/components/Banner';
import {Column} from '@/components/Column';
import {EmptyState} from '@/components/EmptyState';
import {PagedList} from '@/components/PagedList';
import {QueryBoundary} from '@/components/QueryBoundary';
import {isRefused} from '@/components/QueryBoundary/queryStatus';
import {Screen} from '@/components/Screen';
import {SectionHeader} from '@/components/SectionHeader';
import {CardSkeleton, ListSkeleton} from '@/components/Skeleton';
import {translateMessage} from '@/i18n';
import type {SceneProps} from '@/navigation/types';

import {ClubCard} from './ClubCard';
import {TournamentRow} from './TournamentRow';
import {useClubDetailViewModel} from './useClubDetailViewModel';

export function ClubDetailScene({route}: SceneProps<'ClubDetail'>) {
  const {
    clubQuery,
    tournamentQuery,
    tournaments,
    openTournament,
    openTournamentForm,
  } = useClubDetailViewModel(route.params.clubId);
  const club = clubQuery.currentData;
  const title = translateMessage('clubs.detail.title');

  if (!club?.approved || isRefused(clubQuery)) {
    return (
      <Screen title={title} onRefresh={clubQuery.refetch}>
        <QueryBoundary
          query={clubQuery}
          skeleton={<CardSkeleton height={280} />}>
          {suggestion => (
            <>
              <ClubCard club={suggestion} />
              <Banner
                tone="warning"
                icon="clock-outline"
                title={translateMessage('clubs.awaitingApproval')}
                message={translateMessage('clubs.detail.pending')}
              />
            </>
          )}
        </QueryBoundary>
      </Screen>
    );
  }
  return (
    <Screen title={title} isScrollable={false}>
      <PagedList
        query={tournamentQuery}
        items={tournaments}
        getKey={tournament => tournament.id}
        renderItem={tournament => (
          <TournamentRow
            tournament={tournament}
            onPress={() => openTournament(tournament.id)}
          />
        )}
        header={
          <Column gap="md">
            <ClubCard club={club} />
            <SectionHeader title={translateMessage('clubs.detail.upcoming')} />
          </Column>
        }
        skeleton={<ListSkeleton rowCount={2} />}
        empty={
          <EmptyState
            isCompact
            illustration="trophy"
            title={translateMessage('clubs.detail.noEventsTitle')}
            message={translateMessage('clubs.detail.noEventsMessage')}
            action={{
              label: translateMessage('clubs.detail.organize'),
              requiresWriteAccess: true,
              onPress: openTournamentForm,
            }}
          />
        }
      />
    </Screen>
  );
}
