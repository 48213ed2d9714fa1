import {View} from 'react-native';

import type {RoundRobinRow} from '@/data/api';
import {
  formatOrdinal,
  formatScore,
  formatSignedNumber,
  translateMessage,
} from '@/i18n';
import {useIsLargeText} from '@/utils/useIsLargeText';

import {Column} from '../Column';
import {EntrantAvatar} from '../EntrantAvatar';
import {FittedText} from '../FittedText';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {useStyles} from './styles';

interface StandingsRowProps {
  row: RoundRobinRow;
  isOwn?: boolean;
  onPress?: () => void;
}

/** A tie among entrants without a result decides nothing yet, so it is not shown. */
function formatNote({entrant, tieBreak, wins, losses}: RoundRobinRow) {
  const notes = [
    entrant.isWithdrawn && translateMessage('brackets.standings.withdrawn'),
    tieBreak !== null &&
      wins + losses > 0 &&
      translateMessage(`brackets.standings.tieBreaks.${tieBreak}`),
  ];
  return notes.filter(Boolean).join(' · ');
}

/** One entrant of a round-robin table. */
export function StandingsRow({row, isOwn = false, onPress}: StandingsRowProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const {entrant, position, wins} = row;
  const note = formatNote(row);
  const record = translateMessage('brackets.standings.record', {
    losses: row.losses,
    frames: formatScore(row.framesWon, row.framesLost),
    difference: formatSignedNumber(row.frameDifference),
  });
  const summary = translateMessage('brackets.standings.rowLabel', {
    position: formatOrdinal(position),
    name: entrant.displayName,
    wins,
  });
  return (
    <Touchable
      aria-label={[summary, record, note].filter(Boolean).join('. ')}
      disabled={!onPress}
      onPress={() => onPress?.()}
      style={[styles.row, isOwn && styles.ownRow]}>
      <Text variant="bodyStrong" align="center" style={styles.position}>
        {position}
      </Text>
      {!isLargeText && <EntrantAvatar entrant={entrant} size={34} />}
      <Column isFlexible>
        <FittedText variant="bodyStrong">{entrant.displayName}</FittedText>
        <Text variant="small" tone="mutedText">
          {record}
        </Text>
        {note !== '' && (
          <Text variant="caption" tone="gold">
            {note}
          </Text>
        )}
      </Column>
      <View style={styles.wins}>
        <Text variant="heading">{wins}</Text>
        <Text variant="caption" tone="mutedText">
          {translateMessage('brackets.standings.wins', {count: wins})}
        </Text>
      </View>
    </Touchable>
  );
}
