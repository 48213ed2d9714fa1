import {DecisionRow} from '@/components/DecisionRow';
import {EmptyState} from '@/components/EmptyState';
import {ListGroup} from '@/components/ListGroup';
import {PenaltyRow} from '@/components/PenaltyRow';
import {QueryBoundary} from '@/components/QueryBoundary';
import {Screen} from '@/components/Screen';
import {SectionHeader} from '@/components/SectionHeader';
import {CardSkeleton, ListSkeleton} from '@/components/Skeleton';
import type {ModerationNotice} from '@/data/api';
import {translateMessage} from '@/i18n';
import type {SceneProps} from '@/navigation/types';

import {BreakdownSection} from './BreakdownSection';
import {SummaryCard} from './SummaryCard';
import {useReputationViewModel} from './useReputationViewModel';

export function ReputationScene(props: SceneProps<'Reputation'>) {
  const {query, openMatch} = useReputationViewModel(props);
  const skeleton = (
    <>
      <CardSkeleton height={140} />
      <ListSkeleton rowCount={3} />
    </>
  );

  function renderNotice(notice: ModerationNotice) {
    const {id, matchId} = notice;
    return (
      <DecisionRow
        key={id}
        decision={notice}
        onPress={matchId === null ? undefined : () => openMatch(matchId)}
      />
    );
  }

  return (
    <Screen
      title={translateMessage('reputation.title')}
      onRefresh={query.refetch}>
      <QueryBoundary query={query} skeleton={skeleton}>
        {reputation => (
          <>
            <SummaryCard reputation={reputation} />
            <BreakdownSection totals={reputation.totals} />
            <SectionHeader title={translateMessage('reputation.notices')} />
            {reputation.notices.length > 0 ? (
              <ListGroup>{reputation.notices.map(renderNotice)}</ListGroup>
            ) : (
              <EmptyState
                isCompact
                illustration="shield"
                title={translateMessage('reputation.noNoticesTitle')}
                message={translateMessage('reputation.noNoticesMessage')}
              />
            )}
            {reputation.penalties.length > 0 && (
              <>
                <SectionHeader
                  title={translateMessage('reputation.penalties')}
                />
                <ListGroup>
                  {reputation.penalties.map(penalty => (
                    <PenaltyRow
                      key={penalty.id}
                      penalty={penalty}
                      onPressMatch={openMatch}
                    />
                  ))}
                </ListGroup>
              </>
            )}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
