import {useState} from 'react';

import type {VoidPreview} from '@/data/api';
import {translateMessage} from '@/i18n';

import {Banner} from '../Banner';
import {Button} from '../Button';
import {Field} from '../Field';
import {ListGroup} from '../ListGroup';
import {PlayerRow} from '../PlayerRow';
import type {QueryStatus} from '../QueryBoundary/queryStatus';
import {RatingDelta} from '../RatingDelta';
import {ListSkeleton} from '../Skeleton';

interface VoidPreviewSectionProps {
  query: QueryStatus & {currentData?: VoidPreview};
}

const INITIAL_ROW_COUNT = 3;
const ROW_COUNT_STEP = 30;

function RatingChanges({ratingChanges, replayedMatchCount}: VoidPreview) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hiddenCount = ratingChanges.length - rowCount;
  if (ratingChanges.length === 0) {
    return <Banner message={translateMessage('moderation.preview.none')} />;
  }
  return (
    <Field
      label={translateMessage('moderation.preview.title')}
      hint={
        replayedMatchCount > 0
          ? translateMessage('moderation.preview.replayed', {
              count: replayedMatchCount,
            })
          : undefined
      }>
      <ListGroup>
        {ratingChanges
          .slice(0, rowCount)
          .map(({player, gameType, ratingBefore, ratingAfter}) => (
            <PlayerRow
              key={`${player.id}:${gameType}`}
              player={player}
              subtitle={`${translateMessage(`gameTypes.${gameType}`)} · ${ratingBefore} → ${ratingAfter}`}
              trailing={
                <RatingDelta
                  variant="heading"
                  value={ratingAfter - ratingBefore}
                />
              }
            />
          ))}
        {hiddenCount > 0 && (
          <Button
            variant="link"
            label={translateMessage('moderation.preview.showMore', {
              count: hiddenCount,
            })}
            onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
          />
        )}
      </ListGroup>
    </Field>
  );
}

/** Whose ratings a void will change, largest change first. */
export function VoidPreviewSection({query}: VoidPreviewSectionProps) {
  if (query.currentData) {
    return <RatingChanges {...query.currentData} />;
  }
  if (!query.isError || query.isFetching) {
    return <ListSkeleton rowCount={2} />;
  }
  return (
    <Banner
      tone="negative"
      message={
        query.error?.message ?? translateMessage('common.loadError.message')
      }
      action={{label: translateMessage('common.retry'), onPress: query.refetch}}
    />
  );
}
