import type {Match} from '@/data/api';
import {formatDay, formatScore, formatTime, translateMessage} from '@/i18n';
import type {Tone} from '@/theme';
import {getMatchSides} from '@/utils/matchSides';

import {Card} from '../Card';
import {Column} from '../Column';
import {GameBall} from '../GameBall';
import {Row} from '../Row';
import {Tag} from '../Tag';
import {Text} from '../Text';
import {PlayerColumn} from './PlayerColumn';

interface MatchScoreCardProps {
  match: Match;
  /** This player is shown on the left. */
  playerId: string;
  onPressPlayer: (playerId: string) => void;
}

const STATUS_TONES: Record<Match['status'], Tone> = {
  scheduled: 'gold',
  pending_confirmation: 'gold',
  confirmed: 'positive',
  disputed: 'negative',
  voided: 'mutedText',
  cancelled: 'mutedText',
};

export function MatchScoreCard({
  match,
  playerId,
  onPressPlayer,
}: MatchScoreCardProps) {
  const [own, opponent] = getMatchSides(match, playerId);
  const isAnnulled = match.status === 'voided' || match.status === 'cancelled';
  const statusKey =
    match.status === 'confirmed' && match.confirmationMethod === 'automatic'
      ? 'matches.autoConfirmed'
      : (`matches.status.${match.status}` as const);
  return (
    <Card isGlowing={!isAnnulled}>
      <Row justify="space-between" isWrapping>
        <Row gap="sm">
          <GameBall gameType={match.gameType} size={22} />
          <Text variant="bodyStrong">
            {translateMessage(`gameTypes.${match.gameType}`)}
          </Text>
        </Row>
        <Tag
          label={translateMessage(statusKey)}
          tone={STATUS_TONES[match.status]}
        />
      </Row>
      {own.frames !== null && opponent.frames !== null && (
        <Text
          variant={Math.min(own.frames, opponent.frames) > 9 ? 'hero' : 'score'}
          tone={isAnnulled ? 'mutedText' : 'text'}
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit>
          {formatScore(own.frames, opponent.frames)}
        </Text>
      )}
      {match.status === 'scheduled' && (
        <Column align="center">
          <Text tone="mutedText">{formatDay(match.playedAt)}</Text>
          <Text variant="hero">{formatTime(match.playedAt)}</Text>
        </Column>
      )}
      <Row align="flex-start">
        {[own, opponent].map(side => (
          <PlayerColumn
            key={side.key}
            side={side}
            isWinner={side.isWinner && !isAnnulled}
            onPress={() => onPressPlayer(side.player.id)}
          />
        ))}
      </Row>
    </Card>
  );
}
