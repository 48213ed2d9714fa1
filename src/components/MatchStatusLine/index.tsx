import {View} from 'react-native';

import type {TournamentMatch, TournamentMatchStatus} from '@/data/api';
import {formatMatchStatus} from '@/i18n/brackets';
import type {Tone} from '@/theme';
import {isMatchInProgress} from '@/utils/brackets';

import {Text, type TextProps} from '../Text';
import {useStyles} from './styles';

interface MatchStatusLineProps extends Pick<
  TextProps,
  'maxFontSizeMultiplier' | 'numberOfLines'
> {
  match: TournamentMatch;
  /** Shown at the end of the line. */
  detail: string;
  /** Moves a detail that does not fit to a second line. */
  isWrapping?: boolean;
}

const STATUS_TONES: Partial<Record<TournamentMatchStatus, Tone>> = {
  called: 'link',
  playing: 'link',
  reported: 'gold',
  disputed: 'gold',
};

/** The first line of a tournament match's card or row. */
export function MatchStatusLine({
  match,
  detail,
  isWrapping = false,
  ...textProps
}: MatchStatusLineProps) {
  const styles = useStyles();
  return (
    <View style={[styles.line, isWrapping && styles.wrappingLine]}>
      {isMatchInProgress(match) && <View style={styles.dot} />}
      <Text
        {...textProps}
        variant="caption"
        tone={STATUS_TONES[match.status] ?? 'mutedText'}
        style={isWrapping ? styles.wrappingStatus : styles.status}>
        {formatMatchStatus(match)}
      </Text>
      <Text
        {...textProps}
        variant="caption"
        tone="mutedText"
        style={!isWrapping && styles.detail}>
        {detail}
      </Text>
    </View>
  );
}
