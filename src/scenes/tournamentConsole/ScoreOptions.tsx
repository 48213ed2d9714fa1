import {Column} from '@/components/Column';
import {EntrantAvatar} from '@/components/EntrantAvatar';
import {FittedText} from '@/components/FittedText';
import {Row} from '@/components/Row';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import type {TournamentMatch} from '@/data/api';
import {formatScore} from '@/i18n';
import {useIsLargeText} from '@/utils/useIsLargeText';

import {
  describeDecision,
  isSameScore,
  listEntrants,
  type Score,
} from './decision';
import {useStyles} from './styles';

interface ScoreOptionsProps {
  match: TournamentMatch;
  raceTo: number;
  value: Score;
  onChange: (score: Score) => void;
}

const MAXIMUM_COLUMN_COUNT = 5;
const LARGE_TEXT_COLUMN_COUNT = 3;

/** Every score by which each entrant can win the race, so that one tap sets winner and frames. */
export function ScoreOptions({
  match,
  raceTo,
  value,
  onChange,
}: ScoreOptionsProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const rowCount = Math.ceil(
    raceTo / (isLargeText ? LARGE_TEXT_COLUMN_COUNT : MAXIMUM_COLUMN_COUNT),
  );
  const columnCount = Math.ceil(raceTo / rowCount);
  // With the gaps, one more option of this width does not fit in a row.
  const optionWidth = {minWidth: `${100 / (columnCount + 1)}%`} as const;

  function renderOption(isSideA: boolean, loserFrames: number) {
    const score = isSideA
      ? {framesA: raceTo, framesB: loserFrames}
      : {framesA: loserFrames, framesB: raceTo};
    const isSelected = isSameScore(score, value);
    return (
      <Touchable
        requiresWriteAccess
        key={loserFrames}
        role="radio"
        aria-checked={isSelected}
        aria-label={describeDecision(match, {type: 'score', ...score})}
        onPress={() => onChange(score)}
        style={[
          styles.scoreOption,
          optionWidth,
          isSelected && styles.selectedScoreOption,
        ]}>
        <Text variant="heading" tone={isSelected ? 'onPrimary' : 'text'}>
          {formatScore(raceTo, loserFrames)}
        </Text>
      </Touchable>
    );
  }

  return listEntrants(match).map((entrant, sideIndex) => (
    <Column key={entrant.id} gap="sm">
      <Row gap="sm">
        <EntrantAvatar entrant={entrant} size={30} />
        <FittedText variant="bodyStrong" style={styles.flexibleText}>
          {entrant.displayName}
        </FittedText>
      </Row>
      <Row
        isWrapping
        role="radiogroup"
        aria-label={entrant.displayName}
        gap="sm">
        {Array.from({length: raceTo}, (_item, loserFrames) =>
          renderOption(sideIndex === 0, loserFrames),
        )}
      </Row>
    </Column>
  ));
}
