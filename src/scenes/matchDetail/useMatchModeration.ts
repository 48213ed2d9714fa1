import {useState} from 'react';

import {
  type Match,
  type MatchDetail,
  useRestoreMatchMutation,
  useVoidMatchMutation,
} from '@/data/api';
import {useMatchUpdate} from '@/data/matches/useMatchUpdate';
import {useVoidPreview} from '@/data/moderation/useVoidPreview';
import {useSubmit} from '@/data/useSubmit';
import {translateMessage} from '@/i18n';

export function useMatchModeration({id: matchId}: Match) {
  const updateMatch = useMatchUpdate();
  const [action, setAction] = useState<'void_match' | 'restore_match'>();
  const options = {
    successMessage:
      action && translateMessage(`moderationActions.${action}.done`),
    onSuccess(match: MatchDetail) {
      setAction(undefined);
      updateMatch(match);
    },
  };
  const voiding = useSubmit(useVoidMatchMutation(), options);
  const restoring = useSubmit(useRestoreMatchMutation(), options);
  const isVoid = action === 'void_match';
  const submission = isVoid ? voiding : restoring;
  return {
    action,
    setAction,
    isVoid,
    previewQuery: useVoidPreview(isVoid ? [matchId] : []),
    isSubmitting: submission.isSubmitting,
    submitAction: (reason: string) =>
      submission.submit({matchId, moderationReason: {reason}}),
  };
}
