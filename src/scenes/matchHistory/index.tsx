import {EmptyState} from '@/components/EmptyState';
import {IconButton} from '@/components/IconButton';
import {MatchRow} from '@/components/MatchRow';
import {PagedList} from '@/components/PagedList';
import {Screen} from '@/components/Screen';
import {Text} from '@/components/Text';
import {translateMessage} from '@/i18n';
import type {SceneProps} from '@/navigation/types';

import {HistoryFilters} from './HistoryFilters';
import type {HistoryItem} from './historyItems';
import {QueuedMatchRow} from './QueuedMatchRow';
import {QueuedMatchSheet} from './QueuedMatchSheet';
import {useMatchHistoryViewModel} from './useMatchHistoryViewModel';

export function MatchHistoryScene(props: SceneProps<'MatchHistory'>) {
  const viewModel = useMatchHistoryViewModel(props);
  const {
    changeFilter,
    openRecordMatch,
    selectedQueuedMatch,
    selectQueuedMatch,
  } = viewModel;

  function renderItem({match, queuedMatch}: HistoryItem) {
    return match ? (
      <MatchRow
        match={match}
        playerId={viewModel.accountId}
        onPress={() => viewModel.openMatch(match.id)}
      />
    ) : (
      <QueuedMatchRow
        queuedMatch={queuedMatch}
        onPress={() => selectQueuedMatch(queuedMatch.report.id)}
      />
    );
  }

  const empty = viewModel.isFiltered ? (
    <EmptyState
      illustration="search"
      title={translateMessage('matchHistory.noResults')}
      action={{
        label: translateMessage('matchHistory.clearFilters'),
        onPress: () => changeFilter({gameType: undefined, status: undefined}),
      }}
    />
  ) : (
    <EmptyState
      illustration="rack"
      title={translateMessage('matchHistory.empty')}
      message={translateMessage('matchHistory.emptyMessage')}
      action={{
        label: translateMessage('matchHistory.recordFirst'),
        requiresWriteAccess: true,
        onPress: openRecordMatch,
      }}
    />
  );

  return (
    <Screen
      isScrollable={false}
      title={translateMessage('matchHistory.title')}
      actions={
        <IconButton
          requiresWriteAccess
          icon="plus"
          label={translateMessage('recordMatch.title')}
          onPress={openRecordMatch}
        />
      }>
      <PagedList
        query={viewModel.query}
        items={viewModel.items}
        getKey={item => item.key}
        renderItem={renderItem}
        header={
          <HistoryFilters filter={viewModel.filter} onChange={changeFilter} />
        }
        empty={empty}
        footer={
          viewModel.isTruncated && (
            <Text variant="small" tone="mutedText" align="center">
              {translateMessage('matchHistory.olderNeedConnection')}
            </Text>
          )
        }
      />
      {selectedQueuedMatch && (
        <QueuedMatchSheet
          queuedMatch={selectedQueuedMatch}
          onClose={() => selectQueuedMatch(undefined)}
        />
      )}
    </Screen>
  );
}
