import {FlashList} from '@shopify/flash-list';
import type {ReactNode} from 'react';
import {ActivityIndicator, View} from 'react-native';

import type {PagedQueryState} from '@/data/usePagedQueryState';
import type {QueryState} from '@/data/useQueryState';
import {translateMessage} from '@/i18n';
import {useTheme} from '@/theme';

import {QueryBoundary} from '../QueryBoundary';
import {useRefreshControl} from '../Screen/useRefreshControl';
import {ListSkeleton} from '../Skeleton';
import {SyncLabel} from '../SyncLabel';
import {GroupedCell} from './GroupedCell';
import {useStyles} from './styles';

interface PagedListProps<Item> {
  query: QueryState<Item[]> &
    Partial<Pick<PagedQueryState<Item>, 'loadMore' | 'isLoadingMore'>>;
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
  const refreshControl = useRefreshControl(query);
  const items = query.data ?? [];

  function renderCell({item, index}: {item: Item; index: number}) {
    const isLast = index === items.length - 1;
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
      <FlashList
        tabIndex={0}
        data={items}
        keyExtractor={getKey}
        renderItem={renderCell}
        refreshControl={refreshControl}
        onEndReached={query.loadMore}
        onEndReachedThreshold={1}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={(query.isStale || Boolean(header)) && styles.header}>
            {query.isStale && <SyncLabel syncedAt={query.lastSyncedAt} />}
            {header}
          </View>
        }
        ListEmptyComponent={
          <QueryBoundary query={{...query, isStale: false}} skeleton={skeleton}>
            {empty}
          </QueryBoundary>
        }
        ListFooterComponent={
          <View style={styles.footer}>
            {query.isLoadingMore && (
              <ActivityIndicator
                aria-label={translateMessage('common.loading')}
                color={colors.link}
              />
            )}
            {footer}
          </View>
        }
      />
    </View>
  );
}
