import type {HeadToHead} from '@/data/api';
import {formatPercent, formatScore, translateMessage} from '@/i18n';
import {FIXED_WIDTH_FONT_SCALE} from '@/theme';

import {Card} from '../Card';
import {Column} from '../Column';
import {ProgressBar} from '../ProgressBar';
import {Row} from '../Row';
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
      <Row align="flex-end">
        <Column accessible isFlexible>
          <Text
            variant="small"
            tone="mutedText"
            maxFontSizeMultiplier={FIXED_WIDTH_FONT_SCALE}>
            {chanceLabel}
          </Text>
          <Text variant="number">{formatPercent(winProbability)}</Text>
        </Column>
        <Column accessible align="flex-end">
          <Text
            variant="small"
            tone="mutedText"
            align="right"
            maxFontSizeMultiplier={FIXED_WIDTH_FONT_SCALE}>
            {translateMessage('players.matchup.headToHead')}
          </Text>
          <Text
            variant="number"
            tone={wins + losses > 0 ? 'text' : 'mutedText'}>
            {formatScore(wins, losses)}
          </Text>
        </Column>
      </Row>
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
