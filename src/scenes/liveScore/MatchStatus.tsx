import type {AvatarPlayer} from '@/components/Avatar';
import {Column} from '@/components/Column';
import {GameBall} from '@/components/GameBall';
import {Row} from '@/components/Row';
import {Text} from '@/components/Text';
import {useIsOffline} from '@/data/connectivity/useIsOffline';
import {
  countFrames,
  getMatchWinner,
  type Scoreboard,
  type Side,
} from '@/data/liveScore/scoreboard';
import {formatScore, translateMessage} from '@/i18n';
import {getFirstName} from '@/utils/names';

import {useStyles} from './styles';

interface MatchStatusProps {
  scoreboard: Scoreboard;
  players: Record<Side, AvatarPlayer>;
}

export function MatchStatus({scoreboard, players}: MatchStatusProps) {
  const styles = useStyles();
  const isOffline = useIsOffline();
  const winner = getMatchWinner(scoreboard);
  const frameCount = scoreboard.frameWinners.length;
  const winnerFrames = winner ? countFrames(scoreboard, winner) : 0;
  return (
    <Column align="center">
      <Row gap="sm">
        <GameBall gameType={scoreboard.gameType} size={22} />
        <Text
          aria-live="polite"
          variant="title"
          tone={winner ? 'gold' : 'text'}
          style={styles.statusTitle}>
          {winner
            ? translateMessage('liveScore.matchWinner', {
                name: getFirstName(players[winner].displayName),
                score: formatScore(winnerFrames, frameCount - winnerFrames),
              })
            : translateMessage('liveScore.frame', {number: frameCount + 1})}
        </Text>
      </Row>
      <Text variant="small" tone="mutedText" align="center">
        {translateMessage(
          winner ? 'liveScore.finishedHint' : 'liveScore.tapHint',
        )}
      </Text>
      {scoreboard.tournament && (
        <Text variant="small" tone="gold" align="center">
          {translateMessage(
            isOffline
              ? 'liveScore.sharedScoreOffline'
              : 'liveScore.sharedScore',
          )}
        </Text>
      )}
    </Column>
  );
}
