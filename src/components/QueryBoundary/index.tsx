import type {ReactNode} from 'react';

import {SyncLabel} from '../SyncLabel';
import {QueryFallback} from './QueryFallback';
import {isRefused, useIsStale, type QueryStatus} from './queryStatus';

interface QueryBoundaryProps<Data> {
  query: QueryStatus & {currentData?: Data};
  skeleton: ReactNode;
  children: ReactNode | ((data: Data) => ReactNode);
}

/** Renders the loading, error and stale states of `query` around its content. */
export function QueryBoundary<Data>({
  query,
  skeleton,
  children,
}: QueryBoundaryProps<Data>) {
  const isStale = useIsStale(query);
  if (query.currentData === undefined || isRefused(query)) {
    return <QueryFallback query={query} skeleton={skeleton} />;
  }
  return (
    <>
      {isStale && <SyncLabel syncedAt={query.fulfilledTimeStamp} />}
      {typeof children === 'function' ? children(query.currentData) : children}
    </>
  );
}
