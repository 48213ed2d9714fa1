import {useWindowDimensions, View} from 'react-native';

import {Avatar, type AvatarPlayer} from '@/components/Avatar';
import {Column} from '@/components/Column';
import {FittedName} from '@/components/FittedName';
import {Tag} from '@/components/Tag';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {
  countFrames,
  getBreaker,
  getMatchWinner,
  type Scoreboard,
  type Side,
} from '@/data/liveScore/scoreboard';
import {translateMessage} from '@/i18n';
import {useMeasuredWidth} from '@/utils/useMeasuredWidth';

import {useStyles} from './styles';

interface ScorePanelProps {
  scoreboard: Scoreboard;
  side: Side;
  player: AvatarPlayer;
  onPress: () => void;
}

const MAX_MARKER_COUNT = 15;
const MAX_FONT_SIZE = 180;
const COMPACT_FONT_SIZE = 76;
/** Below this window height, full-size panels would push the shot clock off the screen. */
const COMPACT_HEIGHT = 780;

/** The whole panel is one button, so that a frame can be scored without looking closely. */
export function ScorePanel({
  scoreboard,
  side,
  player,
  onPress,
}: ScorePanelProps) {
  const styles = useStyles();
  const {width, onLayout} = useMeasuredWidth();
  const {height, fontScale} = useWindowDimensions();
  const {rules} = scoreboard;
  const {raceTo} = rules;
  const score = countFrames(scoreboard, side);
  const winner = getMatchWinner(scoreboard);
  const isBreaker = !winner && getBreaker(scoreboard) === side;
  const isActive = isBreaker || winner === side;
  const hasClock = rules.shotSeconds > 0;
  const isCompact = hasClock && height / fontScale < COMPACT_HEIGHT;
  const fontSize = Math.min(
    width * (raceTo > 9 ? 0.66 : 1),
    isCompact ? COMPACT_FONT_SIZE : MAX_FONT_SIZE,
  );
  const label = translateMessage('liveScore.frameTo', {
    name: player.displayName,
    score,
  });
  return (
    <Touchable
      aria-label={
        isBreaker ? `${label}. ${translateMessage('liveScore.toBreak')}` : label
      }
      disabled={winner !== undefined}
      onLayout={onLayout}
      onPress={onPress}
      style={[
        styles.panel,
        isCompact && styles.compactPanel,
        isActive && styles.activePanel,
      ]}>
      <Column gap="xs" align="center" style={styles.identity}>
        {!isCompact && <Avatar player={player} size={hasClock ? 44 : 72} />}
        <FittedName
          align="center"
          name={player.displayName}
          variant="heading"
          numberOfLines={1}
        />
      </Column>
      <Text
        variant="score"
        tone={winner && winner !== side ? 'mutedText' : 'text'}
        style={width > 0 && {fontSize, lineHeight: fontSize * 1.15}}>
        {score}
      </Text>
      <Column gap="sm" align="center">
        {raceTo <= MAX_MARKER_COUNT && (
          <View style={styles.markers}>
            {Array.from({length: raceTo}, (_, index) => (
              <View
                key={index}
                style={[styles.marker, index < score && styles.wonMarker]}
              />
            ))}
          </View>
        )}
        {/* A hidden tag keeps both panels aligned. */}
        <View aria-hidden={!isActive} style={!isActive && styles.hidden}>
          {winner ? (
            <Tag
              icon="trophy"
              tone="gold"
              label={translateMessage('matches.winner')}
            />
          ) : (
            <Tag
              icon="billiards-rack"
              tone="link"
              label={translateMessage('liveScore.toBreak')}
            />
          )}
        </View>
      </Column>
    </Touchable>
  );
}
