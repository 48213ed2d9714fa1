import {View} from 'react-native';

import {translateMessage} from '@/i18n';
import {formatRoundName} from '@/i18n/brackets';
import type {BracketShape} from '@/utils/brackets';

import {IconButton} from '../IconButton';
import {Text} from '../Text';
import type {MatchColumn} from './columns';
import {MAXIMUM_FONT_SCALE, type Grid} from './geometry';
import {useStyles} from './styles';

interface RoundHeadingsProps {
  /** The columns from the first visible one. */
  columns: MatchColumn[];
  grid: Grid;
  shape: BracketShape;
  hasPrevious: boolean;
  onStep: (direction: -1 | 1) => void;
}

function formatColumnName([first, second]: MatchColumn, shape: BracketShape) {
  if (second && second.bracket !== first?.bracket) {
    return translateMessage('brackets.rounds.sectionFinals');
  }
  return first && formatRoundName(first, shape);
}

export function RoundHeadings({
  columns,
  grid,
  shape,
  hasPrevious,
  onStep,
}: RoundHeadingsProps) {
  const styles = useStyles();
  const hasNext = columns.length > grid.columnCount;
  return (
    <View style={styles.headings}>
      {columns.slice(0, grid.columnCount).map((column, index) => (
        <View key={index} style={[styles.heading, {width: grid.cardWidth}]}>
          {index === 0 && hasPrevious && (
            <View style={styles.previousButton}>
              <IconButton
                icon="chevron-left"
                tone="link"
                label={translateMessage('brackets.previousRound')}
                onPress={() => onStep(-1)}
              />
            </View>
          )}
          <Text
            role="heading"
            aria-level={2}
            variant="smallStrong"
            tone="mutedText"
            numberOfLines={2}
            maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
            style={styles.name}>
            {formatColumnName(column, shape)}
          </Text>
          {index === grid.columnCount - 1 && hasNext && (
            <View style={styles.nextButton}>
              <IconButton
                icon="chevron-right"
                tone="link"
                label={translateMessage('brackets.nextRound')}
                onPress={() => onStep(1)}
              />
            </View>
          )}
        </View>
      ))}
    </View>
  );
}
