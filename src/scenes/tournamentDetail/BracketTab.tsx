import {BracketView} from '@/components/BracketView';
import {QueryFallback} from '@/components/QueryBoundary/QueryFallback';
import {useIsStale} from '@/components/QueryBoundary/queryStatus';
import {Row} from '@/components/Row';
import {ScrollingTab} from '@/components/ScrollingTab';
import {CardSkeleton} from '@/components/Skeleton';
import {SyncLabel} from '@/components/SyncLabel';
import {useLiveBracket} from '@/data/tournaments/liveQueries';

import {combineRefresh} from './combineRefresh';
import {MatchSheet} from './MatchSheet';
import {TournamentHeader} from './TournamentHeader';
import type {TournamentSectionProps} from './useTournamentDetailViewModel';

function BracketSkeleton() {
  return [0, 1, 2, 3].map(index => (
    <Row key={index} gap="xl">
      <CardSkeleton isFlexible height={88} />
      <CardSkeleton isFlexible height={88} />
    </Row>
  ));
}

export function BracketTab(props: TournamentSectionProps) {
  const {tournament, viewModel} = props;
  const bracketQuery = useLiveBracket({tournamentId: tournament.id});
  const query = combineRefresh(bracketQuery, viewModel.query);
  const bracket = bracketQuery.currentData;
  const isStale = useIsStale(query);

  // A cached draft may precede the published bracket.
  if (bracket === undefined || bracket.isDraft) {
    return (
      <ScrollingTab onRefresh={query.refetch}>
        <TournamentHeader {...props} />
        <QueryFallback query={query} skeleton={<BracketSkeleton />} />
      </ScrollingTab>
    );
  }
  return (
    <>
      <BracketView
        bracket={bracket}
        ownEntryId={viewModel.ownEntryId}
        onPressMatch={viewModel.selectMatch}
        onRefresh={query.refetch}
        header={
          <>
            {isStale && <SyncLabel syncedAt={query.fulfilledTimeStamp} />}
            <TournamentHeader {...props} />
          </>
        }
      />
      <MatchSheet {...props} matches={bracket.matches} />
    </>
  );
}
