import type {ReactNode} from 'react';

import {translateMessage} from '@/i18n';

import {EmptyState} from '../EmptyState';
import {ErrorState} from '../ErrorState';
import {isRefused, type QueryStatus} from './queryStatus';

interface QueryFallbackProps {
  query: QueryStatus;
  skeleton: ReactNode;
}

/** What shows in place of content that `query` has not delivered. */
export function QueryFallback({query, skeleton}: QueryFallbackProps) {
  if (!query.isError || query.isFetching) {
    return skeleton;
  }
  if (isRefused(query)) {
    return (
      <EmptyState
        illustration="search"
        title={translateMessage('common.loadError.unavailableTitle')}
        message={query.error?.message}
      />
    );
  }
  return <ErrorState message={query.error?.message} onRetry={query.refetch} />;
}
