import {translateMessage} from '@/i18n';

import {
  type MatchDetail,
  useConfirmMatchMutation,
  useDisputeMatchMutation,
} from '../api';
import {schemaLimits} from '../api/generated/limits';
import {useSubmit} from '../useSubmit';
import {useMatchUpdate} from './useMatchUpdate';

export interface ResultResponse {
  confirmResult(matchId: string): Promise<boolean>;
  disputeResult(matchId: string, reason: string): Promise<boolean>;
  confirmingMatchId?: string;
  isDisputing: boolean;
  reasonLimits: {minLength: number; maxLength: number};
}

/** Confirms or disputes a reported result. Pass the returned object to `ResultActions`. */
export function useResultResponse(
  onAnswered?: (match: MatchDetail) => void,
): ResultResponse {
  const updateMatch = useMatchUpdate();

  function onSuccess(match: MatchDetail): void {
    updateMatch(match);
    onAnswered?.(match);
  }

  const confirmation = useSubmit(useConfirmMatchMutation(), {
    successMessage: translateMessage('matches.confirmedToast'),
    onSuccess,
  });
  const dispute = useSubmit(useDisputeMatchMutation(), {
    successMessage: translateMessage('matches.disputedToast'),
    onSuccess,
  });
  return {
    confirmResult: matchId => confirmation.submit({matchId}),
    disputeResult: (matchId, reason) =>
      dispute.submit({matchId, disputeRequest: {reason}}),
    confirmingMatchId: confirmation.pendingArg?.matchId,
    isDisputing: dispute.isSubmitting,
    reasonLimits: schemaLimits.DisputeRequest.reason,
  };
}
