import {useState} from 'react';

import {type Match, useVoidMatchMutation} from '@/data/api';
import {useMatchUpdate} from '@/data/matches/useMatchUpdate';
import {useVoidPreview} from '@/data/moderation/useVoidPreview';
import {useAccount} from '@/data/session/hooks';
import {useSubmit} from '@/data/useSubmit';
import {translateMessage} from '@/i18n';
import {canVoidMatch} from '@/utils/moderation';

export function useMatchVoiding(match: Match) {
  const canVoid = canVoidMatch(match, useAccount().id);
  const updateMatch = useMatchUpdate();
  const [isOpen, setIsOpen] = useState(false);
  // Another moderator may void the match while the sheet is open.
  if (isOpen && !canVoid) {
    setIsOpen(false);
  }
  const {submit, isSubmitting} = useSubmit(useVoidMatchMutation(), {
    successMessage: translateMessage('moderationActions.void_match.done'),
    onSuccess(voidedMatch) {
      setIsOpen(false);
      updateMatch(voidedMatch);
    },
  });
  return {
    canVoid,
    isOpen,
    setIsOpen,
    previewQuery: useVoidPreview(isOpen ? [match.id] : []),
    isSubmitting,
    submit: (reason: string) =>
      submit({matchId: match.id, moderationReason: {reason}}),
  };
}
