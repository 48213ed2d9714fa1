import {Banner} from '@/components/Banner';
import {Card} from '@/components/Card';
import {FigurePair} from '@/components/FigurePair';
import {RatingDelta} from '@/components/RatingDelta';
import {CardSkeleton} from '@/components/Skeleton';
import {Text} from '@/components/Text';
import {UnratedNotice} from '@/components/UnratedNotice';
import type {MatchStakes} from '@/data/api';
import {formatScore, translateMessage} from '@/i18n';
import {getFirstName} from '@/utils/names';

import type {MatchDraft} from './matchDraft';

interface StakesCardProps {
  draft: MatchDraft;
  stakes: MatchStakes | undefined;
  isLoading: boolean;
}

export function StakesCard({
  draft: {opponent, framesWon, framesLost},
  stakes,
  isLoading,
}: StakesCardProps) {
  if (!opponent) {
    return null;
  }
  if (!stakes) {
    return isLoading ? (
      <CardSkeleton height={76} />
    ) : (
      <Banner message={translateMessage('recordMatch.stakes.unavailable')} />
    );
  }
  if (stakes.unratedReason) {
    return <UnratedNotice reason={stakes.unratedReason} />;
  }
  const {rating} = stakes.player;
  const winDelta = stakes.player.winDelta ?? 0;
  const lossDelta = stakes.player.lossDelta ?? 0;
  const delta = framesWon > framesLost ? winDelta : lossDelta;
  const isLevel = framesWon === framesLost;
  const label = isLevel
    ? translateMessage('recordMatch.stakes.atStake')
    : translateMessage('recordMatch.stakes.ifConfirmed', {
        name: getFirstName(opponent.displayName),
      });
  const change = isLevel ? (
    <>
      <RatingDelta variant="heading" value={winDelta} />
      {' / '}
      <RatingDelta variant="heading" value={lossDelta} />
    </>
  ) : (
    <>
      {`${rating} → ${rating + delta} `}
      <RatingDelta variant="heading" value={delta} />
    </>
  );
  const {wins, losses} = stakes.headToHead;
  return (
    <Card>
      <FigurePair
        start={{label, value: <Text variant="heading">{change}</Text>}}
        end={{
          label: translateMessage('recordMatch.stakes.headToHead'),
          value: <Text variant="heading">{formatScore(wins, losses)}</Text>,
        }}
      />
    </Card>
  );
}
