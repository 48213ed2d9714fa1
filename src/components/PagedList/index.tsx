import {FlashList} from '@shopify/flash-list';
import {useEffect, useLayoutEffect, useRef, type ReactNode} from 'react';
import {ActivityIndicator, View} from 'react-native';

import {translateMessage} from '@/i18n';
import {useTheme} from '@/theme';

import {QueryFallback} from '../QueryBoundary/QueryFallback';
import {
  isRefused,
  useIsStale,
  type QueryStatus,
} from '../QueryBoundary/queryStatus';
import {useRefreshControl} from '../Screen/useRefreshControl';
import {ListSkeleton} from '../Skeleton';
import {SyncLabel} from '../SyncLabel';
import {GroupedCell} from './GroupedCell';
import {ItemCountContext, ListCell} from './ListCell';
import {useStyles} from './styles';

interface PagedQueryStatus extends QueryStatus {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => unknown;
}

interface PagedListProps<Item> {
  query: PagedQueryStatus;
  /** Undefined until the first page has loaded. */
  items: readonly Item[] | undefined;
  renderItem: (item: Item, index: number) => ReactNode;
  getKey: (item: Item) => string;
  empty: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  skeleton?: ReactNode;
  /** `grouped` draws the rows as one card; with `cards` each item draws its own. */
  appearance?: 'grouped' | 'cards';
}

// New rows at the top must appear, not scroll out of view.
const SCROLL_ANCHORING = {disabled: true};

export function PagedList<Item>({
  query,
  items,
  renderItem,
  getKey,
  empty,
  header,
  footer,
  skeleton = <ListSkeleton />,
  appearance = 'grouped',
}: PagedListProps<Item>) {
  const styles = useStyles();
  const {colors} = useTheme();
  const refreshControl = useRefreshControl(query.refetch);
  const visibleItems = isRefused(query) ? undefined : items;
  const isStale = useIsStale(query) && visibleItems !== undefined;
  const itemCount = useRef(0);

  useLayoutEffect(() => {
    itemCount.current = visibleItems?.length ?? 0;
  });
  // A footer follows an empty list directly; any other empty or error state is centred.
  const isFooterAttached = visibleItems !== undefined && Boolean(footer);

  // The end is reported once, so a request that a refetch would ignore waits for it to finish.
  const isNextPageDeferred = useRef(false);
  function loadNextPage() {
    isNextPageDeferred.current = query.isFetching && !query.isFetchingNextPage;
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage?.();
    }
  }
  useEffect(() => {
    if (isNextPageDeferred.current) {
      loadNextPage();
    }
  });

  function renderCell({item, index}: {item: Item; index: number}) {
    const isLast = index + 1 === items?.length;
    return appearance === 'grouped' ? (
      <GroupedCell isFirst={index === 0} isLast={isLast}>
        {renderItem(item, index)}
      </GroupedCell>
    ) : (
      <View style={!isLast && styles.cardCell}>{renderItem(item, index)}</View>
    );
  }

  return (
    <View style={styles.container}>
      <ItemCountContext value={itemCount}>
        <FlashList
          tabIndex={0}
          data={visibleItems ?? []}
          keyExtractor={getKey}
          renderItem={renderCell}
          CellRendererComponent={ListCell}
          refreshControl={refreshControl}
          onEndReached={loadNextPage}
          onEndReachedThreshold={1}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            <View style={(isStale || Boolean(header)) && styles.header}>
              {isStale && <SyncLabel syncedAt={query.fulfilledTimeStamp} />}
              {header}
            </View>
          }
          ListEmptyComponent={
            <View style={[styles.empty, !isFooterAttached && styles.filling]}>
              {visibleItems ? (
                empty
              ) : (
                <QueryFallback query={query} skeleton={skeleton} />
              )}
            </View>
          }
          ListFooterComponent={
            <View style={styles.footer}>
              {query.isFetchingNextPage && (
                <ActivityIndicator
                  aria-label={translateMessage('common.loading')}
                  color={colors.link}
                />
              )}
              {footer}
            </View>
          }
        />
      </ItemCountContext>
    </View>
  );
}
