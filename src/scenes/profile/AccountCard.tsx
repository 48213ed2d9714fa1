import {Avatar} from '@/components/Avatar';
import {Card} from '@/components/Card';
import {Column} from '@/components/Column';
import {Divider} from '@/components/Divider';
import {FittedName} from '@/components/FittedName';
import {GameBall} from '@/components/GameBall';
import {Icon} from '@/components/Icon';
import {Row} from '@/components/Row';
import {Tag} from '@/components/Tag';
import {Text} from '@/components/Text';
import type {Account, HomeRating} from '@/data/api';
import {formatMonthAndYear, translateMessage} from '@/i18n';
import {FIXED_WIDTH_FONT_SCALE} from '@/theme';
import {useIsNarrow} from '@/utils/useIsNarrow';

interface AccountCardProps {
  account: Account;
  ratings: readonly HomeRating[] | undefined;
  onPress: () => void;
}

function RatingColumn({rating}: {rating: HomeRating}) {
  return (
    <Column isFlexible align="center">
      <Text
        variant="number"
        tone={rating.ratedMatches > 0 ? 'text' : 'mutedText'}
        maxFontSizeMultiplier={FIXED_WIDTH_FONT_SCALE}>
        {rating.value}
      </Text>
      <Row gap="xs">
        <GameBall gameType={rating.gameType} size={14} />
        <Text
          variant="small"
          tone="mutedText"
          maxFontSizeMultiplier={FIXED_WIDTH_FONT_SCALE}>
          {translateMessage(`gameTypes.${rating.gameType}`)}
        </Text>
      </Row>
    </Column>
  );
}

export function AccountCard({account, ratings, onPress}: AccountCardProps) {
  const isNarrow = useIsNarrow();
  return (
    <Card
      isGlowing
      accessibilityLabel={`${account.displayName}. ${translateMessage('profile.viewPublic')}`}
      onPress={onPress}>
      <Row>
        <Avatar player={account} size={isNarrow ? 48 : 68} />
        <Column isFlexible gap="xs">
          <FittedName name={account.displayName} variant="title" />
          <Text variant="small" tone="mutedText">
            {translateMessage('players.profile.joined', {
              city: account.city.name,
              date: formatMonthAndYear(account.createdAt),
            })}
          </Text>
          {account.role === 'moderator' && (
            <Tag
              tone="gold"
              icon="shield-check"
              label={translateMessage('profile.moderator')}
            />
          )}
        </Column>
        <Icon name="chevron-right" tone="mutedText" />
      </Row>
      {ratings && (
        <>
          <Divider />
          <Row gap="xs">
            {ratings.map(rating => (
              <RatingColumn key={rating.gameType} rating={rating} />
            ))}
          </Row>
        </>
      )}
    </Card>
  );
}
