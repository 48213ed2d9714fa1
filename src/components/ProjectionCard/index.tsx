import type {CachedMatch} from '@/data/matches/useMatch';
import {translateMessage} from '@/i18n';
import {getMatchSides} from '@/utils/matchSides';

import {Card} from '../Card';
import {FittedText} from '../FittedText';
import {RatingDelta} from '../RatingDelta';
import {Row} from '../Row';
import {Text} from '../Text';
import {UnratedNotice} from '../UnratedNotice';
import {Column} from '../Column';

interface ProjectionCardProps {
  match: CachedMatch;
  playerId: string;
}

/** The rating changes that confirming a pending match would cause. */
export function ProjectionCard({match, playerId}: ProjectionCardProps) {
  const {projection} = match;
  if (!projection) {
    return null;
  }
  if (projection.unratedReason) {
    return <UnratedNotice reason={projection.unratedReason} />;
  }
  return (
    <Card>
      <Text variant="small" tone="mutedText">
        {translateMessage('matches.ifConfirmed')}
      </Text>
      {getMatchSides(match, playerId).map(({key, player}) => (
        <Row key={key}>
          <Column isFlexible>
            <FittedText variant="bodyStrong">
              {player.id === playerId
                ? translateMessage('common.you')
                : player.displayName}
            </FittedText>
          </Column>
          <RatingDelta
            variant="heading"
            value={projection[`ratingDelta${key}`] ?? 0}
          />
        </Row>
      ))}
    </Card>
  );
}
