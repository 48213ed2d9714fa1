import {useState} from 'react';

import {
  type MatchDetail,
  useCancelMatchMutation,
  useWithdrawMatchMutation,
} from '@/data/api';
import {useMatch} from '@/data/matches/useMatch';
import {useMatchUpdate} from '@/data/matches/useMatchUpdate';
import {useResultResponse} from '@/data/matches/useResultResponse';
import {useReportForm} from '@/data/reports/useReportForm';
import {useAccount} from '@/data/session/hooks';
import {useSubmit} from '@/data/useSubmit';
import {translateMessage} from '@/i18n';
import type {SceneProps} from '@/navigation/types';

const REPORTABLE_STATUSES = ['pending_confirmation', 'confirmed'] as const;

export type Cancellation = 'withdraw' | 'cancel';

const CANCELLABLE_STATUSES: Record<Cancellation, MatchDetail['status']> = {
  withdraw: 'pending_confirmation',
  cancel: 'scheduled',
};

export function useMatchDetailViewModel({
  navigation,
  route,
}: SceneProps<'MatchDetail'>) {
  const {matchId} = route.params;
  const accountId = useAccount().id;
  const query = useMatch(matchId);
  const updateMatch = useMatchUpdate();
  const [cancellation, setCancellation] = useState<Cancellation>();
  // The opponent may answer or record the match while the sheet is open.
  if (
    cancellation &&
    query.currentData?.status !== CANCELLABLE_STATUSES[cancellation]
  ) {
    setCancellation(undefined);
  }

  function onSuccess(match: MatchDetail): void {
    updateMatch(match);
    setCancellation(undefined);
  }

  const submissions = {
    withdraw: useSubmit(useWithdrawMatchMutation(), {
      successMessage: translateMessage('matchDetail.withdraw.toast'),
      onSuccess,
    }),
    cancel: useSubmit(useCancelMatchMutation(), {
      successMessage: translateMessage('matchDetail.cancel.toast'),
      onSuccess,
    }),
  };
  const submission = cancellation && submissions[cancellation];

  return {
    reportForm: useReportForm('match', matchId),
    isReportable: REPORTABLE_STATUSES.some(
      status => status === query.currentData?.status,
    ),
    query,
    accountId,
    response: useResultResponse(),
    cancellation,
    setCancellation,
    isCancelling: submission?.isSubmitting ?? false,
    submitCancellation: () => submission?.submit({matchId}),
    openPlayer: (playerId: string) =>
      navigation.navigate('PlayerProfile', {playerId}),
  };
}
