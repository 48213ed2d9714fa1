import {sizes} from '@/theme';

import {QueryFallback} from '../QueryBoundary/QueryFallback';
import type {QueryStatus} from '../QueryBoundary/queryStatus';
import {Screen} from '../Screen';
import {CardSkeleton, ListSkeleton, Skeleton} from '../Skeleton';

interface PendingScreenProps {
  title: string;
  query: QueryStatus;
  /** The heights of the skeleton's cards and controls, from the top. */
  cardHeights: readonly number[];
  /** The number of list rows under the cards. */
  rowCount?: number;
}

/** The loading and error states of a scene whose whole layout depends on `query`. */
export function PendingScreen({
  title,
  query,
  cardHeights,
  rowCount,
}: PendingScreenProps) {
  const skeleton = (
    <>
      {cardHeights.map((height, index) =>
        height > sizes.header ? (
          <CardSkeleton key={index} height={height} />
        ) : (
          <Skeleton key={index} height={height} />
        ),
      )}
      {rowCount !== undefined && <ListSkeleton rowCount={rowCount} />}
    </>
  );
  return (
    <Screen title={title}>
      <QueryFallback query={query} skeleton={skeleton} />
    </Screen>
  );
}
