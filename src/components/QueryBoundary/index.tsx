import type {ReactNode} from 'react';

import type {QueryState} from '@/data/useQueryState';

import {ErrorState} from '../ErrorState';
import {SyncLabel} from '../SyncLabel';

interface QueryBoundaryProps<Data> {
  query: QueryState<Data>;
  skeleton: ReactNode;
  children: ReactNode | ((data: Data) => ReactNode);
}

/** Renders the loading, error and stale states of `query` around its content. */
export function QueryBoundary<Data>({
  query,
  skeleton,
  children,
}: QueryBoundaryProps<Data>) {
  if (query.data === undefined) {
    return query.errorMessage === undefined ? (
      skeleton
    ) : (
      <ErrorState message={query.errorMessage} onRetry={query.refresh} />
    );
  }
  return (
    <>
      {query.isStale && <SyncLabel syncedAt={query.lastSyncedAt} />}
      {typeof children === 'function' ? children(query.data) : children}
    </>
  );
}
