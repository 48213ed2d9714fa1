import {Column} from '@/components/Column';
import {Text} from '@/components/Text';
import type {Match} from '@/data/api';
import {formatRelativeTime, formatInlineScore, translateMessage} from '@/i18n';
import {getMatchSides} from '@/utils/matchSides';

export function ResultClaim({
  match,
  accountId,
}: {
  match: Match;
  accountId: string;
}) {
  const [own, opponent] = getMatchSides(match, accountId);
  const reporter =
    match.reporterId === opponent.player.id ? 'opponent' : 'organizer';
  return (
    <Column gap="xs">
      <Text role="heading" variant="title" align="center">
        {translateMessage(
          `confirmResult.claims.${reporter}.${own.isWinner ? 'won' : 'lost'}`,
          {
            name: opponent.player.displayName,
            score: formatInlineScore(own.frames ?? 0, opponent.frames ?? 0),
          },
        )}
      </Text>
      {match.autoConfirmsAt && (
        <Text variant="small" tone="mutedText" align="center">
          {translateMessage('confirmResult.deadline', {
            time: formatRelativeTime(match.autoConfirmsAt),
          })}
        </Text>
      )}
    </Column>
  );
}
