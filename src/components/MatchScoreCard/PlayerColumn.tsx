import {View} from 'react-native';

import {translateMessage} from '@/i18n';
import type {MatchSide} from '@/utils/matchSides';

import {AnimatedNumber} from '../AnimatedNumber';
import {Avatar} from '../Avatar';
import {FittedName} from '../FittedName';
import {Icon} from '../Icon';
import {RatingDelta} from '../RatingDelta';
import {Row} from '../Row';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {useStyles} from './styles';

interface PlayerColumnProps {
  side: MatchSide;
  isWinner: boolean;
  onPress: () => void;
}

export function PlayerColumn({side, isWinner, onPress}: PlayerColumnProps) {
  const styles = useStyles();
  const {player, ratingBefore, ratingAfter, ratingDelta} = side;
  return (
    <Touchable
      disabled={player.isDeleted}
      onPress={onPress}
      style={styles.player}>
      <View>
        <Avatar player={player} size={52} />
        {isWinner && (
          <View
            role="img"
            aria-label={translateMessage('matches.winner')}
            style={styles.winnerMark}>
            <Icon name="trophy" size={14} tone="gold" />
          </View>
        )}
      </View>
      <FittedName align="center" name={player.displayName} />
      {ratingBefore !== null &&
        ratingAfter !== null &&
        ratingDelta !== null && (
          <Row gap="xs" align="baseline" justify="center" isWrapping>
            <Text variant="small" tone="mutedText">{`${ratingBefore} →`}</Text>
            <AnimatedNumber
              variant="heading"
              initialValue={ratingBefore}
              value={ratingAfter}
            />
            <RatingDelta value={ratingDelta} />
          </Row>
        )}
    </Touchable>
  );
}
