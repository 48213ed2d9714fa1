import {Banner} from '@/components/Banner';
import {Card} from '@/components/Card';
import {Column} from '@/components/Column';
import {RatingDelta} from '@/components/RatingDelta';
import {Row} from '@/components/Row';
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
  return (
    <Card>
      <Row align="flex-end">
        <Column isFlexible>
          <Text variant="small" tone="mutedText">
            {isLevel
              ? translateMessage('recordMatch.stakes.atStake')
              : translateMessage('recordMatch.stakes.ifConfirmed', {
                  name: getFirstName(opponent.displayName),
                })}
          </Text>
          <Text variant="heading">
            {isLevel ? (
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
            )}
          </Text>
        </Column>
        <Column align="flex-end">
          <Text variant="small" tone="mutedText">
            {translateMessage('recordMatch.stakes.headToHead')}
          </Text>
          <Text variant="heading">
            {formatScore(stakes.headToHead.wins, stakes.headToHead.losses)}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
