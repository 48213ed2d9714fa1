import type {Match} from '@/data/api';
import {formatDateTime, formatDay, translateMessage} from '@/i18n';
import {getMatchSides} from '@/utils/matchSides';

import {ResultRow, type ResultRowProps} from '../ResultRow';

interface MatchRowProps {
  match: Match;
  /** The player from whose side the match is shown. */
  playerId: string;
  onPress?: () => void;
}

function getStatusNote(match: Match, playerId: string): ResultRowProps['note'] {
  if (match.status === 'confirmed') {
    return undefined;
  }
  if (match.status === 'pending_confirmation') {
    const key =
      match.confirmerId === playerId ? 'awaitingYou' : 'awaitingOpponent';
    return {text: translateMessage(`matches.${key}`), tone: 'gold'};
  }
  return {
    text: translateMessage(`matches.status.${match.status}`),
    tone: match.status === 'disputed' ? 'negative' : 'mutedText',
  };
}

export function MatchRow({match, playerId, onPress}: MatchRowProps) {
  const [own, opponent] = getMatchSides(match, playerId);
  const isScheduled = match.status === 'scheduled';
  return (
    <ResultRow
      opponent={opponent.player}
      gameType={match.gameType}
      framesWon={own.frames}
      framesLost={opponent.frames}
      dateText={(isScheduled ? formatDateTime : formatDay)(match.playedAt)}
      isConfirmed={match.status === 'confirmed'}
      ratingDelta={own.ratingDelta}
      note={getStatusNote(match, playerId)}
      onPress={onPress}
    />
  );
}
