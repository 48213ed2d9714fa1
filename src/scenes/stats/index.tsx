import {EmptyState} from '@/components/EmptyState';
import {GameTypeSelector} from '@/components/GameTypeSelector';
import {QueryBoundary} from '@/components/QueryBoundary';
import {Row} from '@/components/Row';
import {Screen} from '@/components/Screen';
import {CardSkeleton} from '@/components/Skeleton';
import {translateMessage} from '@/i18n';
import type {SceneProps} from '@/navigation/types';

import {StatsSections} from './StatsSections';
import {useStatsViewModel} from './useStatsViewModel';

function StatsSkeleton() {
  return (
    <>
      <CardSkeleton height={290} />
      <CardSkeleton height={130} />
      <Row>
        <CardSkeleton isFlexible height={78} />
        <CardSkeleton isFlexible height={78} />
        <CardSkeleton isFlexible height={78} />
      </Row>
    </>
  );
}

export function StatsScene({route}: SceneProps<'Stats'>) {
  const viewModel = useStatsViewModel(route.params?.gameType);
  const {query, gameType, setGameType, openRecordMatch} = viewModel;
  return (
    <Screen title={translateMessage('stats.title')} onRefresh={query.refetch}>
      <GameTypeSelector value={gameType} onChange={setGameType} />
      <QueryBoundary query={query} skeleton={<StatsSkeleton />}>
        {stats =>
          stats.wins + stats.losses > 0 ? (
            <StatsSections key={gameType} stats={stats} {...viewModel} />
          ) : (
            <EmptyState
              illustration="chart"
              title={translateMessage('stats.emptyTitle')}
              message={translateMessage('stats.emptyMessage')}
              action={{
                label: translateMessage('stats.recordMatch'),
                requiresWriteAccess: true,
                onPress: openRecordMatch,
              }}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
