import type {HeadToHead} from '@/data/api';
import {formatPercent, formatScore, translateMessage} from '@/i18n';

import {Card} from '../Card';
import {FigurePair} from '../FigurePair';
import {ProgressBar} from '../ProgressBar';
import {Text} from '../Text';

interface MatchupCardProps {
  winProbability: number;
  headToHead: HeadToHead;
  player: {rating: number};
  opponent: {rating: number};
}

/** The signed-in player's chance of winning and record against one opponent. */
export function MatchupCard({
  winProbability,
  headToHead: {wins, losses},
  player,
  opponent,
}: MatchupCardProps) {
  const chanceLabel = translateMessage('players.matchup.chance');
  return (
    <Card>
      <FigurePair
        start={{
          label: chanceLabel,
          value: <Text variant="number">{formatPercent(winProbability)}</Text>,
        }}
        end={{
          label: translateMessage('players.matchup.headToHead'),
          value: (
            <Text
              variant="number"
              tone={wins + losses > 0 ? 'text' : 'mutedText'}>
              {formatScore(wins, losses)}
            </Text>
          ),
        }}
      />
      <ProgressBar
        label={chanceLabel}
        value={Math.round(winProbability * 100)}
        maximum={100}
        tone={winProbability >= 0.5 ? 'positive' : 'gold'}
      />
      <Text variant="small" tone="mutedText">
        {translateMessage('players.matchup.basis', {
          ownRating: player.rating,
          opponentRating: opponent.rating,
        })}
      </Text>
    </Card>
  );
}
