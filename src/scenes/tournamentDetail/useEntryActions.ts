import {useState} from 'react';

import {
  type Tournament,
  useRegisterForTournamentMutation,
  useSetCheckedInMutation,
  useWithdrawEntryMutation,
} from '@/data/api';
import {useSubmit} from '@/data/useSubmit';
import {translateMessage} from '@/i18n';

function canWithdrawFrom({status, myEntry, myNextMatch}: Tournament): boolean {
  return status === 'registration' ? myEntry !== null : myNextMatch !== null;
}

/** The viewer's own entry. Each action stays in progress until `refetchTournament` has settled. */
export function useEntryActions(
  tournamentId: string,
  tournament: Tournament | undefined,
  refetchTournament: () => unknown,
) {
  const [isWithdrawalVisible, setIsWithdrawalVisible] = useState(false);
  const canWithdraw = tournament !== undefined && canWithdrawFrom(tournament);
  if (isWithdrawalVisible && !canWithdraw) {
    setIsWithdrawalVisible(false);
  }
  const registration = useSubmit(useRegisterForTournamentMutation(), {
    successMessage: translateMessage('tournamentDetail.register.success'),
    onSuccess: refetchTournament,
  });
  const checkIn = useSubmit(useSetCheckedInMutation(), {
    onSuccess: refetchTournament,
  });
  const withdrawal = useSubmit(useWithdrawEntryMutation(), {
    successMessage: translateMessage('tournamentDetail.withdraw.success'),
    async onSuccess() {
      await refetchTournament();
      setIsWithdrawalVisible(false);
    },
  });

  return {
    submitRegistration: () => registration.submit({tournamentId}),
    isRegistering: registration.isSubmitting,
    setCheckedIn: (entryId: string, isCheckedIn: boolean) =>
      checkIn.submit({tournamentId, entryId, checkInRequest: {isCheckedIn}}),
    isCheckingIn: checkIn.isSubmitting,
    canWithdraw,
    isWithdrawalVisible,
    setIsWithdrawalVisible,
    withdrawEntry: (entryId: string) =>
      withdrawal.submit({tournamentId, entryId}),
    isWithdrawing: withdrawal.isSubmitting,
  };
}
