import type {QueryStatus} from '@/components/QueryBoundary/queryStatus';

/** Returns `tabQuery` with a `refetch` that also refetches the tournament above the tab. */
export function combineRefresh(
  tabQuery: QueryStatus,
  tournamentQuery: QueryStatus,
): QueryStatus {
  return {
    ...tabQuery,
    refetch: () => Promise.all([tabQuery.refetch(), tournamentQuery.refetch()]),
  };
}
