import {AnimatedNumber} from '@/components/AnimatedNumber';
import {Card} from '@/components/Card';
import {Column} from '@/components/Column';
import {GameBall} from '@/components/GameBall';
import {Illustration} from '@/components/Illustration';
import {RatingDelta} from '@/components/RatingDelta';
import {Row} from '@/components/Row';
import {Sparkline} from '@/components/Sparkline';
import {Text} from '@/components/Text';
import type {HomeRating} from '@/data/api';
import {translateMessage} from '@/i18n';
import {selectMainRating} from '@/utils/ratings';
import {useIsLargeText} from '@/utils/useIsLargeText';

import {useStyles} from './styles';
import type {HomeSectionProps} from './useHomeViewModel';

interface RatingCardProps {
  rating: HomeRating;
  onPress: () => void;
}

function MonthChange({rating}: {rating: HomeRating}) {
  if (rating.ratedMatches === 0) {
    return translateMessage('home.startingRating');
  }
  if (rating.monthChange === 0) {
    return translateMessage('home.noChange');
  }
  return (
    <>
      <RatingDelta value={rating.monthChange} />{' '}
      {translateMessage('home.thisMonth')}
    </>
  );
}

function MainRatingCard({
  rating,
  city,
  onPress,
}: RatingCardProps & {city: string}) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const {gameType, value, trend, cityPosition} = rating;
  return (
    <Card isGlowing onPress={onPress} style={styles.mainRating}>
      <Row gap="lg" align="flex-end">
        <Column>
          <Row gap="sm">
            <GameBall gameType={gameType} />
            <Text variant="bodyStrong">
              {translateMessage(`gameTypes.${gameType}`)}
            </Text>
          </Row>
          <AnimatedNumber variant="hero" value={value} />
        </Column>
        {trend.length > 0 ? (
          <Column isFlexible>
            <Sparkline values={trend} height={78} />
          </Column>
        ) : (
          <Column isFlexible align="flex-end">
            <Illustration name="cue" width={112} />
          </Column>
        )}
      </Row>
      <Text variant="small" tone="mutedText">
        <MonthChange rating={rating} />
        {cityPosition !== null && (
          <>
            {isLargeText ? '\n' : ' · '}
            <Text variant="smallStrong" tone="gold">
              {translateMessage('home.cityPosition', {
                position: cityPosition,
                city,
              })}
            </Text>
          </>
        )}
      </Text>
    </Card>
  );
}

function RatingTile({rating, onPress}: RatingCardProps) {
  const styles = useStyles();
  return (
    <Card onPress={onPress} style={styles.ratingTile}>
      <GameBall gameType={rating.gameType} size={28} />
      <Column>
        <Text variant="small" tone="mutedText">
          {translateMessage(`gameTypes.${rating.gameType}`)}
        </Text>
        <Row gap="xs" align="baseline">
          <AnimatedNumber value={rating.value} />
          {rating.monthChange !== 0 && (
            <RatingDelta value={rating.monthChange} />
          )}
        </Row>
      </Column>
    </Card>
  );
}

export function RatingsSection({home, account, openStats}: HomeSectionProps) {
  const mainRating = selectMainRating(home.ratings);
  return (
    <>
      <MainRatingCard
        rating={mainRating}
        city={account.city.name}
        onPress={() => openStats(mainRating.gameType)}
      />
      <Row isWrapping align="stretch">
        {home.ratings
          .filter(rating => rating !== mainRating)
          .map(rating => (
            <RatingTile
              key={rating.gameType}
              rating={rating}
              onPress={() => openStats(rating.gameType)}
            />
          ))}
      </Row>
    </>
  );
}
