import {Button} from '@/components/Button';
import {Row} from '@/components/Row';
import {Text} from '@/components/Text';
import type {TournamentMatch, TournamentMatchStatus} from '@/data/api';
import {translateMessage} from '@/i18n';

import type {TournamentSectionProps} from './useTournamentDetailViewModel';

interface OwnMatchActionsProps extends TournamentSectionProps {
  /** An open match of the viewer. */
  match: TournamentMatch;
}

const PLAYABLE_STATUSES: TournamentMatchStatus[] = [
  'ready',
  'called',
  'playing',
];

export function OwnMatchActions({match, viewModel}: OwnMatchActionsProps) {
  const {matchId} = match;
  if (matchId !== null || viewModel.isResultQueued(match)) {
    return (
      <Button
        variant="outline"
        label={translateMessage('tournamentDetail.nextMatch.viewResult')}
        onPress={() =>
          matchId === null
            ? viewModel.openHistory()
            : viewModel.openMatch(matchId)
        }
      />
    );
  }
  if (!PLAYABLE_STATUSES.includes(match.status)) {
    return null;
  }
  const hasGuest = match.playerAId === null || match.playerBId === null;
  return (
    <>
      {hasGuest && (
        <Text variant="small" tone="mutedText">
          {translateMessage('tournamentDetail.nextMatch.guestHint')}
        </Text>
      )}
      <Row isWrapping gap="sm">
        {!hasGuest && (
          <Button
            isFlexible
            requiresWriteAccess
            variant="outline"
            size="small"
            label={translateMessage('tournamentDetail.nextMatch.record')}
            onPress={() => viewModel.openRecordMatch(match)}
          />
        )}
        <Button
          isFlexible
          requiresWriteAccess
          size="small"
          icon="scoreboard-outline"
          label={translateMessage('tournamentDetail.nextMatch.score')}
          onPress={() => viewModel.openLiveScore(match)}
        />
      </Row>
    </>
  );
}
