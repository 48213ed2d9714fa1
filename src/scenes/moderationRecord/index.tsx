import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {PagedList} from '@/components/PagedList';
import {PendingScreen} from '@/components/PendingScreen';
import {isRefused} from '@/components/QueryBoundary/queryStatus';
import {MatchOption, ReviewedMatchRow} from '@/components/ReviewedMatchRow';
import {Row} from '@/components/Row';
import {Screen} from '@/components/Screen';
import type {Match} from '@/data/api';
import {translateMessage} from '@/i18n';
import type {SceneProps} from '@/navigation/types';
import {useIsLargeText} from '@/utils/useIsLargeText';

import {RecordHeader} from './RecordHeader';
import {RecordSheets} from './RecordSheets';
import {useModerationRecordViewModel} from './useModerationRecordViewModel';

const SKELETON_CARD_HEIGHTS = [170, 130];

export function ModerationRecordScene(props: SceneProps<'ModerationRecord'>) {
  const viewModel = useModerationRecordViewModel(props);
  const isLargeText = useIsLargeText();
  const {query, record, playerId, selection, setSheet} = viewModel;
  const title = translateMessage('moderation.record.title');

  if (!record || isRefused(query)) {
    return (
      <PendingScreen
        title={title}
        query={query}
        cardHeights={SKELETON_CARD_HEIGHTS}
        rowCount={4}
      />
    );
  }

  function renderMatch(match: Match) {
    return selection.isActive ? (
      <MatchOption
        match={match}
        playerId={playerId}
        isSelected={selection.matchIds.includes(match.id)}
        isDisabled={!selection.canToggle(match.id)}
        onPress={() => selection.toggle(match.id)}
      />
    ) : (
      <ReviewedMatchRow
        match={match}
        playerId={playerId}
        onPress={() => viewModel.openMatch(match.id)}
      />
    );
  }

  const selectionFooter = (
    <Row isWrapping={isLargeText} gap="sm" align="stretch">
      <Button
        isFlexible={isLargeText}
        size="large"
        variant="outline"
        label={translateMessage('common.cancel')}
        onPress={selection.stop}
      />
      <Button
        isFlexible
        size="large"
        label={translateMessage('moderation.record.voidSelected', {
          count: selection.matchIds.length,
        })}
        isDisabled={selection.matchIds.length === 0}
        onPress={() => setSheet({type: 'void'})}
      />
    </Row>
  );
  const actionFooter = record.actions.length > 0 && (
    <Button
      requiresWriteAccess
      variant="gradient"
      icon="gavel"
      label={translateMessage('moderation.record.act')}
      onPress={() => setSheet({type: 'menu'})}
    />
  );
  return (
    <Screen
      isScrollable={false}
      title={title}
      footer={selection.isActive ? selectionFooter : actionFooter}>
      <PagedList
        query={query}
        items={viewModel.matches}
        getKey={match => match.id}
        header={<RecordHeader record={record} viewModel={viewModel} />}
        empty={
          <EmptyState
            isCompact
            illustration="rack"
            title={translateMessage('moderation.record.noMatches')}
          />
        }
        renderItem={renderMatch}
      />
      <RecordSheets record={record} viewModel={viewModel} />
    </Screen>
  );
}
