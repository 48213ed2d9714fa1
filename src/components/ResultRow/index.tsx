import {formatScore, translateMessage} from '@/i18n';
import type {Tone} from '@/theme';
import type {GameType} from '@/utils/gameTypes';

import type {AvatarPlayer} from '../Avatar';
import {PlayerRow} from '../PlayerRow';
import {RatingDelta} from '../RatingDelta';
import {ScoreSummary} from '../ScoreSummary';
import {Text} from '../Text';

export interface ResultRowProps {
  opponent: AvatarPlayer;
  gameType: GameType;
  framesWon: number | null;
  framesLost: number | null;
  dateText: string;
  isConfirmed?: boolean;
  /** Of a confirmed result; null if it is unrated. */
  ratingDelta?: number | null;
  /** A line for a status other than confirmed. */
  note?: {text: string; tone: Tone};
  onPress?: () => void;
}

/** One result from one player's side, whether it is stored on the server or only on the phone. */
export function ResultRow({
  opponent,
  gameType,
  framesWon,
  framesLost,
  dateText,
  isConfirmed = false,
  ratingDelta = null,
  note,
  onPress,
}: ResultRowProps) {
  const hasScore = framesWon !== null && framesLost !== null;
  const outcome =
    hasScore &&
    isConfirmed &&
    translateMessage(framesWon > framesLost ? 'matches.won' : 'matches.lost');
  const summary = [outcome, translateMessage(`gameTypes.${gameType}`), dateText]
    .filter(Boolean)
    .join(' · ');

  const subtitle = (
    <Text variant="small" tone="mutedText">
      {summary}
      {note && (
        <Text variant="smallStrong" tone={note.tone}>
          {`\n${note.text}`}
        </Text>
      )}
    </Text>
  );
  const score = hasScore ? (
    <ScoreSummary
      score={formatScore(framesWon, framesLost)}
      tone={isConfirmed ? 'text' : 'mutedText'}>
      {isConfirmed && ratingDelta !== null && (
        <RatingDelta value={ratingDelta} />
      )}
      {isConfirmed && ratingDelta === null && (
        <Text variant="caption" tone="mutedText">
          {translateMessage('matches.unrated')}
        </Text>
      )}
    </ScoreSummary>
  ) : undefined;

  return (
    <PlayerRow
      player={opponent}
      subtitle={subtitle}
      trailing={score}
      onPress={onPress}
    />
  );
}
