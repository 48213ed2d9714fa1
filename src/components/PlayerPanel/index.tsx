import {View} from 'react-native';

import {translateMessage} from '@/i18n';
import {FIXED_WIDTH_FONT_SCALE, useTheme} from '@/theme';

import {Avatar, type AvatarPlayer} from '../Avatar';
import {Card} from '../Card';
import {FittedName} from '../FittedName';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {useStyles} from './styles';

interface PlayerPanelProps {
  /** Null until an opponent is chosen. */
  player: AvatarPlayer | null;
  name?: string;
  /** The line under the name, usually the rating. */
  detail?: string | number;
  score: number;
  isLeading: boolean;
  /** Without it the panel only displays the score. */
  onScoreChange?: (score: number) => void;
  maximumScore?: number;
  onPressPlayer?: () => void;
}

interface ScoreButtonProps {
  icon: 'minus' | 'plus';
  label: string;
  isDisabled: boolean;
  onPress: () => void;
}

function ScoreButton({icon, label, ...props}: ScoreButtonProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <Touchable aria-label={label} style={styles.scoreButton} {...props}>
      <Icon name={icon} color={colors.card} />
    </Touchable>
  );
}

/** Two panels go side by side in a `Row` with `align="stretch"`. */
export function PlayerPanel({
  player,
  name = player?.displayName ?? translateMessage('common.choosePlayer'),
  detail,
  score,
  isLeading,
  onScoreChange,
  maximumScore = Infinity,
  onPressPlayer,
}: PlayerPanelProps) {
  const styles = useStyles();
  const isChangeable = player !== null && onPressPlayer !== undefined;
  const scorerName = player ? name : translateMessage('common.unchosenPlayer');
  const identity = (
    <>
      <Avatar player={player} size={44} />
      <FittedName
        align="center"
        name={name}
        tone={player === null && onPressPlayer ? 'link' : 'text'}
        style={styles.name}
      />
      <Text
        variant="small"
        tone="mutedText"
        align="center"
        maxFontSizeMultiplier={FIXED_WIDTH_FONT_SCALE}>
        {detail}
        {isChangeable && detail !== undefined && ' · '}
        {isChangeable && (
          <Text
            variant="smallStrong"
            tone="link"
            maxFontSizeMultiplier={FIXED_WIDTH_FONT_SCALE}>
            {translateMessage('common.change')}
          </Text>
        )}
      </Text>
    </>
  );
  return (
    <Card isGlowing={isLeading} style={styles.panel}>
      {onPressPlayer ? (
        <Touchable onPress={() => onPressPlayer()} style={styles.identity}>
          {identity}
        </Touchable>
      ) : (
        <View style={styles.identity}>{identity}</View>
      )}
      <Text
        aria-live="polite"
        variant="score"
        tone={isLeading ? 'text' : 'mutedText'}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit>
        {score}
      </Text>
      {onScoreChange && (
        <View style={styles.scoreButtons}>
          <ScoreButton
            icon="minus"
            label={translateMessage('common.removeFrame', {name: scorerName})}
            isDisabled={score <= 0}
            onPress={() => onScoreChange(score - 1)}
          />
          <ScoreButton
            icon="plus"
            label={translateMessage('common.addFrame', {name: scorerName})}
            isDisabled={score >= maximumScore}
            onPress={() => onScoreChange(score + 1)}
          />
        </View>
      )}
    </Card>
  );
}
