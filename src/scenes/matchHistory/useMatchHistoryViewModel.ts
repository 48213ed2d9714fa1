import {useMemo, useState} from 'react';

import {usePageItems} from '@/data/api/pagination';
import {useIsOffline} from '@/data/connectivity/useIsOffline';
import {
  useMatchPagesInfiniteQuery,
  useRecentMatches,
} from '@/data/matches/matchQueries';
import {useOfflineQueue} from '@/data/offlineQueue/useOfflineQueue';
import {useAccount} from '@/data/session/hooks';
import type {SceneProps} from '@/navigation/types';

import {STATUS_FILTERS} from './HistoryFilters';
import {
  buildHistoryItems,
  filterMatches,
  type HistoryFilter,
} from './historyItems';

/** The server's pages, or the prefetched matches while those are loading or unreachable. */
function useMatches(filter: HistoryFilter) {
  const pagedQuery = useMatchPagesInfiniteQuery(filter);
  const pagedMatches = usePageItems(pagedQuery);
  const {currentData: recentPage, fulfilledTimeStamp} = useRecentMatches();
  const isUnreachable = useIsOffline() || pagedQuery.isError;
  const cachedMatches = useMemo(
    // The prefetched list omits cancelled matches.
    () =>
      filter.status === 'cancelled'
        ? undefined
        : recentPage && filterMatches(recentPage.items, filter),
    [recentPage, filter],
  );
  const cachedCount = cachedMatches?.length ?? 0;
  const isCacheUsed = pagedMatches
    ? isUnreachable && cachedCount > pagedMatches.length
    : isUnreachable || cachedCount > 0;

  return isCacheUsed
    ? {
        query: {...pagedQuery, fulfilledTimeStamp, hasNextPage: false},
        matches: cachedMatches,
        isTruncated: isUnreachable && Boolean(recentPage?.nextCursor),
      }
    : {query: pagedQuery, matches: pagedMatches, isTruncated: false};
}

export function useMatchHistoryViewModel({
  navigation,
  route,
}: SceneProps<'MatchHistory'>) {
  const {gameType} = route.params ?? {};
  const status = STATUS_FILTERS.find(value => value === route.params?.status);
  const filter = useMemo(() => ({gameType, status}), [gameType, status]);
  const {query, matches, isTruncated} = useMatches(filter);
  const {queuedMatches} = useOfflineQueue();
  const [selectedQueuedId, selectQueuedMatch] = useState<string>();
  const items = useMemo(() => {
    const allItems = buildHistoryItems(queuedMatches, matches ?? [], filter);
    return matches || allItems.length > 0 ? allItems : undefined;
  }, [queuedMatches, matches, filter]);

  return {
    accountId: useAccount().id,
    query,
    items,
    isTruncated,
    filter,
    isFiltered: gameType !== undefined || status !== undefined,
    changeFilter: (change: HistoryFilter) => navigation.setParams(change),
    selectedQueuedMatch: queuedMatches.find(
      ({report}) => report.id === selectedQueuedId,
    ),
    selectQueuedMatch,
    openMatch: (matchId: string) =>
      navigation.navigate('MatchDetail', {matchId}),
    openRecordMatch: () => navigation.navigate('RecordMatch', {gameType}),
  };
}
