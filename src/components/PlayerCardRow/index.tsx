import type {ReactNode} from 'react';
import {View} from 'react-native';

import type {PlayerCard} from '@/data/api';
import type {Follows} from '@/data/players/useFollows';
import {translateMessage} from '@/i18n';
import type {GameType} from '@/utils/gameTypes';
import {findRating} from '@/utils/ratings';
import {useIsNarrow} from '@/utils/useIsNarrow';

import {FollowButton} from '../FollowButton';
import {PlayerRow} from '../PlayerRow';
import {Text} from '../Text';
import {useStyles} from './styles';

interface PlayerCardRowProps {
  player: PlayerCard;
  gameType: GameType;
  follows: Follows;
  onPress: () => void;
  leading?: ReactNode;
  hasCityName?: boolean;
  /** The signed-in player's row is highlighted and cannot be followed. */
  isOwn?: boolean;
}

export function PlayerCardRow({
  player,
  gameType,
  follows,
  hasCityName = false,
  isOwn = false,
  ...row
}: PlayerCardRowProps) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const rating = findRating(player.ratings, gameType);
  const matchCount = rating?.ratedMatches ?? 0;
  const experience =
    matchCount > 0
      ? translateMessage('players.matchCount', {count: matchCount})
      : translateMessage('players.noMatches');
  const details = [
    isNarrow && rating?.value,
    hasCityName && player.cityName,
    !(isNarrow && hasCityName) && experience,
  ];
  return (
    <PlayerRow
      {...row}
      player={player}
      isHighlighted={isOwn}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={
        !isNarrow && (
          <Text variant="heading" tone={matchCount > 0 ? 'text' : 'mutedText'}>
            {rating?.value}
          </Text>
        )
      }
      action={
        <View style={styles.action}>
          {isOwn ? (
            <Text variant="caption" tone="link">
              {translateMessage('common.you')}
            </Text>
          ) : (
            <FollowButton player={player} follows={follows} />
          )}
        </View>
      }
    />
  );
}
