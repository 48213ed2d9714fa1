import {CardSkeleton} from '../Skeleton';

export function MatchSkeleton() {
  return (
    <>
      <CardSkeleton height={280} />
      <CardSkeleton height={72} />
      <CardSkeleton height={120} />
    </>
  );
}
