import type {Match} from '@/data/api';
import {formatDay, translateMessage} from '@/i18n';
import {getMatchSides} from '@/utils/matchSides';

import {Column} from '../Column';
import {Icon} from '../Icon';
import {ResultRow, type ResultRowProps} from '../ResultRow';
import {Touchable} from '../Touchable';
import {useStyles} from './styles';

interface ReviewedMatchRowProps {
  match: Match;
  /** The player from whose side the match is shown. */
  playerId: string;
  onPress?: () => void;
}

interface MatchOptionProps extends Required<ReviewedMatchRowProps> {
  isSelected: boolean;
  isDisabled?: boolean;
}

function getStatusNote({status}: Match): ResultRowProps['note'] {
  if (status === 'confirmed') {
    return undefined;
  }
  return {
    text: translateMessage(`matches.status.${status}`),
    tone: status === 'disputed' ? 'negative' : 'mutedText',
  };
}

/** Another player's result, as a moderator reads it. */
export function ReviewedMatchRow({
  match,
  playerId,
  onPress,
}: ReviewedMatchRowProps) {
  const [side, opponent] = getMatchSides(match, playerId);
  return (
    <ResultRow
      opponent={opponent.player}
      gameType={match.gameType}
      framesWon={side.frames}
      framesLost={opponent.frames}
      dateText={formatDay(match.playedAt)}
      isConfirmed={match.status === 'confirmed'}
      ratingDelta={side.ratingDelta}
      note={getStatusNote(match)}
      onPress={onPress}
    />
  );
}

/** The same row as a checkbox. */
export function MatchOption({
  isSelected,
  isDisabled,
  onPress,
  ...row
}: MatchOptionProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.option, isSelected && styles.selected]}>
      <Icon
        name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
        tone={isSelected ? 'link' : 'mutedText'}
      />
      <Column isFlexible>
        <ReviewedMatchRow {...row} />
      </Column>
    </Touchable>
  );
}
