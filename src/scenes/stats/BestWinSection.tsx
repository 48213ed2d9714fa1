import {ListGroup} from '@/components/ListGroup';
import {PlayerRow} from '@/components/PlayerRow';
import {SectionHeader} from '@/components/SectionHeader';
import {Text} from '@/components/Text';
import type {Match} from '@/data/api';
import {formatDate, formatScore, translateMessage} from '@/i18n';
import {getMatchSides} from '@/utils/matchSides';

interface BestWinSectionProps {
  match: Match;
  accountId: string;
  onOpen: (matchId: string) => void;
}

export function BestWinSection({
  match,
  accountId,
  onOpen,
}: BestWinSectionProps) {
  const [own, opponent] = getMatchSides(match, accountId);
  const date = formatDate(match.playedAt);
  const rating = opponent.ratingBefore;
  return (
    <>
      <SectionHeader title={translateMessage('stats.bestWin')} />
      <ListGroup>
        <PlayerRow
          player={opponent.player}
          subtitle={
            rating === null
              ? date
              : translateMessage('stats.bestWinRating', {rating, date})
          }
          trailing={
            <Text variant="heading" tone="gold">
              {formatScore(own.frames ?? 0, opponent.frames ?? 0)}
            </Text>
          }
          onPress={() => onOpen(match.id)}
        />
      </ListGroup>
    </>
  );
}
