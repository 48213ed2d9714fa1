import type {ReactElement} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';

import type {QueryState} from '@/data/useQueryState';
import {useTheme} from '@/theme';

export type Refreshable = Pick<QueryState<unknown>, 'isRefreshing' | 'refresh'>;

export function useRefreshControl(
  query: Refreshable | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const {colors} = useTheme();
  return (
    query && (
      <RefreshControl
        refreshing={query.isRefreshing}
        onRefresh={query.refresh}
        tintColor={colors.link}
        colors={[colors.link]}
        progressBackgroundColor={colors.control}
      />
    )
  );
}
