import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';

import {translateMessage} from '@/i18n';

import {EmptyState} from '../EmptyState';
import {ErrorState} from '../ErrorState';
import {isRefused, type QueryStatus} from './queryStatus';

interface QueryFallbackProps {
  query: QueryStatus;
  skeleton: ReactNode;
}

function UnavailableState({message}: {message?: string}) {
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="search"
      title={translateMessage('common.loadError.unavailableTitle')}
      message={message}
      action={{
        label: translateMessage('common.loadError.goHome'),
        onPress: () =>
          navigation.navigate('Tabs', {screen: 'Home'}, {pop: true}),
      }}
    />
  );
}

/** What shows in place of content that `query` has not delivered. */
export function QueryFallback({query, skeleton}: QueryFallbackProps) {
  if (!query.isError || query.isFetching) {
    return skeleton;
  }
  if (isRefused(query)) {
    return <UnavailableState message={query.error?.message} />;
  }
  return <ErrorState message={query.error?.message} onRetry={query.refetch} />;
}
