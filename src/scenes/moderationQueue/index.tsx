import {Button} from '@/components/Button';
import {ChipRow} from '@/components/ChipRow';
import {Column} from '@/components/Column';
import {EmptyState} from '@/components/EmptyState';
import {PagedList} from '@/components/PagedList';
import {Row} from '@/components/Row';
import {Screen} from '@/components/Screen';
import {CardSkeleton} from '@/components/Skeleton';
import {translateMessage} from '@/i18n';
import type {SceneProps} from '@/navigation/types';

import {CaseCard} from './CaseCard';
import {useModerationQueueViewModel} from './useModerationQueueViewModel';

const SKELETON_KEYS = [0, 1, 2, 3];

export function ModerationQueueScene(props: SceneProps<'ModerationQueue'>) {
  const viewModel = useModerationQueueViewModel(props);
  const {kind, setKind} = viewModel;
  const header = (
    <>
      <Row isWrapping gap="sm" align="stretch">
        <Button
          isFlexible
          variant="outline"
          icon="history"
          label={translateMessage('moderation.audit.title')}
          onPress={viewModel.openAuditLog}
        />
        <Button
          isFlexible
          variant="outline"
          icon="city-variant-outline"
          label={translateMessage('moderation.cities.title')}
          onPress={viewModel.openCities}
        />
      </Row>
      {viewModel.hasFilters && (
        <ChipRow<typeof kind>
          label={translateMessage('moderation.queue.filter')}
          options={viewModel.filterOptions}
          value={kind}
          onChange={setKind}
        />
      )}
    </>
  );
  const empty = kind ? (
    <EmptyState
      illustration="shield"
      title={translateMessage('moderation.queue.emptyFilterTitle')}
      action={{
        label: translateMessage('moderation.queue.showAll'),
        onPress: () => setKind(undefined),
      }}
    />
  ) : (
    <EmptyState
      illustration="shield"
      title={translateMessage('moderation.queue.emptyTitle')}
      message={translateMessage('moderation.queue.emptyMessage')}
    />
  );
  return (
    <Screen
      isScrollable={false}
      title={translateMessage('moderation.queue.title')}>
      <PagedList
        appearance="cards"
        query={viewModel.query}
        items={viewModel.cases}
        getKey={summary => `${summary.kind}:${summary.id}`}
        header={header}
        empty={empty}
        skeleton={
          <Column gap="md">
            {SKELETON_KEYS.map(key => (
              <CardSkeleton key={key} height={124} />
            ))}
          </Column>
        }
        renderItem={summary => (
          <CaseCard
            summary={summary}
            onPress={() => viewModel.openCase(summary)}
          />
        )}
      />
    </Screen>
  );
}
