import {useNavigation} from '@react-navigation/native';

import {Button} from '@/components/Button';
import {Column} from '@/components/Column';
import {ResultActions} from '@/components/ResultActions';
import {Row} from '@/components/Row';
import type {Match} from '@/data/api';
import type {ResultResponse} from '@/data/matches/useResultResponse';
import {translateMessage} from '@/i18n';
import {
  getMatchSides,
  isAwaitingAnswer,
  isMatchPlayer,
} from '@/utils/matchSides';

import type {Cancellation} from './useMatchDetailViewModel';

interface MatchActionsProps {
  match: Match;
  accountId: string;
  response: ResultResponse;
  onCancel: (cancellation: Cancellation) => void;
}

/** What the player can do with the match in its current status. */
export function MatchActions({
  match,
  accountId,
  response,
  onCancel,
}: MatchActionsProps) {
  const navigation = useNavigation();
  const [, {player: opponent}] = getMatchSides(match, accountId);
  const isPlayer = isMatchPlayer(match, accountId);
  const pairing = {opponentId: opponent.id, gameType: match.gameType};

  if (isAwaitingAnswer(match, accountId)) {
    return (
      <ResultActions size="large" matchId={match.id} response={response} />
    );
  }
  if (match.status === 'scheduled' && isPlayer) {
    const params = {...pairing, scheduledMatchId: match.id};
    return (
      <Column gap="xs">
        <Row isWrapping gap="sm" align="stretch">
          <Button
            isFlexible
            requiresWriteAccess
            size="large"
            variant="outline"
            label={translateMessage('matchDetail.scoreLive')}
            onPress={() => navigation.navigate('LiveScore', params)}
          />
          <Button
            isFlexible
            requiresWriteAccess
            size="large"
            label={translateMessage('matchDetail.recordResult')}
            onPress={() => navigation.navigate('RecordMatch', params)}
          />
        </Row>
        <Button
          requiresWriteAccess
          variant="link"
          label={translateMessage('matchDetail.cancel.action')}
          onPress={() => onCancel('cancel')}
        />
      </Column>
    );
  }
  return (
    <Column gap="xs">
      {isPlayer && !opponent.isDeleted && (
        <Button
          requiresWriteAccess
          variant="outline"
          icon="plus"
          label={translateMessage('matchDetail.recordAnother')}
          onPress={() => navigation.navigate('RecordMatch', pairing)}
        />
      )}
      {match.status === 'pending_confirmation' &&
        match.reporterId === accountId && (
          <Button
            requiresWriteAccess
            variant="link"
            label={translateMessage('matchDetail.withdraw.action')}
            onPress={() => onCancel('withdraw')}
          />
        )}
    </Column>
  );
}
