import {useState} from 'react';

import {
  useRecordTournamentResultMutation,
  useRecordWalkoverMutation,
  useReopenTournamentMatchMutation,
  type TournamentMatch,
} from '@/data/api';
import {useAsyncSubmit} from '@/data/useSubmit';

import {requiresConfirmation, type Decision} from './decision';
import {useCommandOptions} from './useConsoleCommands';

interface DecisionRequest {
  decision: Decision;
  /** The dependent matches that the organizer has seen and agreed to reset. */
  resetMatchIds: string[];
}

/** Saves a decision, or holds it as `correction` until its preview is confirmed. */
export function useDecision(match: TournamentMatch, onSaved: () => void) {
  const tournamentMatchId = match.id;
  const [recordResult] = useRecordTournamentResultMutation();
  const [recordWalkover] = useRecordWalkoverMutation();
  const [reopenMatch] = useReopenTournamentMatchMutation();
  const [correction, setCorrection] = useState<Decision>();

  function sendDecision({decision, resetMatchIds}: DecisionRequest) {
    switch (decision.type) {
      case 'score': {
        const {framesA, framesB} = decision;
        const tournamentResultRequest = {framesA, framesB, resetMatchIds};
        return recordResult({tournamentMatchId, tournamentResultRequest});
      }
      case 'walkover': {
        const {winnerEntryId} = decision;
        const walkoverRequest = {winnerEntryId, resetMatchIds};
        return recordWalkover({tournamentMatchId, walkoverRequest});
      }
      case 'reopen':
        return reopenMatch({
          tournamentMatchId,
          correctionRequest: {resetMatchIds},
        });
    }
  }

  const save = useAsyncSubmit(
    (request: DecisionRequest) => sendDecision(request).unwrap(),
    useCommandOptions(
      correction
        ? 'tournamentConsole.correction.success'
        : 'tournamentConsole.result.saved',
      onSaved,
    ),
  );

  return {
    correction,
    isSaving: save.isSubmitting,
    submitDecision: (decision: Decision) =>
      requiresConfirmation(match, decision)
        ? setCorrection(decision)
        : save.submit({decision, resetMatchIds: []}),
    confirmCorrection: save.submit,
    cancelCorrection: () => setCorrection(undefined),
  };
}

export type DecisionState = ReturnType<typeof useDecision>;
