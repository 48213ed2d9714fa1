import {useState} from 'react';

import {translateMessage} from '@/i18n';
import {canRestoreMatch} from '@/utils/moderation';

import {type Match, useRestoreMatchMutation} from '../api';
import {useMatchUpdate} from '../matches/useMatchUpdate';
import {useAccount} from '../session/hooks';
import {useSubmit} from '../useSubmit';

export interface MatchRestoration {
  canRestore(match: Match): boolean;
  /** The match whose sheet is open. */
  match?: Match;
  open(match: Match): void;
  close(): void;
  submit(matchId: string, reason: string): Promise<boolean>;
  isSubmitting: boolean;
}

/** Restores one of the screen's `matches`. Pass the returned object to `RestoreSheet`. */
export function useMatchRestoration(
  matches: readonly (Match | null | undefined)[],
): MatchRestoration {
  const account = useAccount();
  const updateMatch = useMatchUpdate();
  const [matchId, setMatchId] = useState<string>();
  const {submit, isSubmitting} = useSubmit(useRestoreMatchMutation(), {
    successMessage: translateMessage('moderationActions.restore_match.done'),
    onSuccess(restoredMatch) {
      setMatchId(undefined);
      updateMatch(restoredMatch);
    },
  });
  const canRestore = (match: Match) => canRestoreMatch(match, account.id);
  const match =
    matches.find(candidate => candidate?.id === matchId) ?? undefined;
  // Another moderator may restore the match while the sheet is open.
  if (matchId && !(match && canRestore(match))) {
    setMatchId(undefined);
  }
  return {
    canRestore,
    match,
    open: ({id}) => setMatchId(id),
    close: () => setMatchId(undefined),
    submit: (id, reason) => submit({matchId: id, moderationReason: {reason}}),
    isSubmitting,
  };
}
