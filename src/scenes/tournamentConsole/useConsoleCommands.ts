import {
  useApproveTournamentReportMutation,
  useAssignProposedTablesMutation,
  useCancelTournamentMutation,
  useFinishTournamentMutation,
  useGenerateBracketMutation,
  useRemoveAbsentEntriesMutation,
  useSetCheckInOpenMutation,
  useStartTournamentMutation,
} from '@/data/api';
import {invalidateTags} from '@/data/api/tags';
import {useAppDispatch} from '@/data/store/hooks';
import {TOURNAMENT_TAGS} from '@/data/tournaments/liveQueries';
import {useSubmit} from '@/data/useSubmit';
import {translateMessage, type MessageKey} from '@/i18n';

interface CommandCallbacks {
  closeSheet: () => void;
  showBracket: () => void;
}

/** Options for `useSubmit` that refetch the tournament, so that a write shows without the socket too. */
export function useCommandOptions(
  messageKey?: MessageKey,
  onSuccess?: () => void,
) {
  const dispatch = useAppDispatch();
  return {
    successMessage: messageKey && translateMessage(messageKey),
    onSuccess() {
      dispatch(invalidateTags(TOURNAMENT_TAGS));
      onSuccess?.();
    },
  };
}

/** The writes that the next-step card shares with the tabs and sheets. */
export function useConsoleCommands({
  closeSheet,
  showBracket,
}: CommandCallbacks) {
  return {
    setCheckInOpen: useSubmit(useSetCheckInOpenMutation(), useCommandOptions()),
    removeAbsent: useSubmit(
      useRemoveAbsentEntriesMutation(),
      useCommandOptions('tournamentConsole.absent.success', closeSheet),
    ),
    generate: useSubmit(
      useGenerateBracketMutation(),
      useCommandOptions(undefined, showBracket),
    ),
    start: useSubmit(
      useStartTournamentMutation(),
      useCommandOptions('tournamentConsole.start.success', closeSheet),
    ),
    callProposed: useSubmit(
      useAssignProposedTablesMutation(),
      useCommandOptions('tournamentConsole.tables.called'),
    ),
    approve: useSubmit(
      useApproveTournamentReportMutation(),
      useCommandOptions('tournamentConsole.result.approved'),
    ),
    finish: useSubmit(
      useFinishTournamentMutation(),
      useCommandOptions('tournamentConsole.finish.success', closeSheet),
    ),
    cancel: useSubmit(
      useCancelTournamentMutation(),
      useCommandOptions(undefined, closeSheet),
    ),
  };
}
