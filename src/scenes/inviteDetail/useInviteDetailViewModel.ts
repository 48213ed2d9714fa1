import {useState} from 'react';

import {
  type InviteDetail,
  useAcceptInviteMutation,
  useCancelInviteMutation,
  useDeclineInviteMutation,
  useGetMatchStakesQuery,
} from '@/data/api';
import {useInviteUpdate} from '@/data/invites/useInviteCache';
import {useAccount} from '@/data/session/hooks';
import {useSubmit} from '@/data/useSubmit';
import {translateMessage} from '@/i18n';
import type {SceneProps} from '@/navigation/types';

import {getInviteState} from './inviteState';

type Confirmation = 'decline' | 'cancel';

export function useInviteDetailViewModel(
  invite: InviteDetail,
  navigation: SceneProps<'InviteDetail'>['navigation'],
) {
  const isRecipient = useAccount().id === invite.toId;
  const [ownPlayer, opponent] = isRecipient
    ? [invite.recipient, invite.sender]
    : [invite.sender, invite.recipient];
  const state = getInviteState(invite, isRecipient);
  const {id: inviteId, gameType} = invite;
  const pairing = {opponentId: opponent.id, gameType};
  const leagueSeasonId = invite.leagueSeasonId ?? undefined;
  const isUpcoming = invite.status === 'open' || state === 'accepted';
  const stakesQuery = useGetMatchStakesQuery(pairing, {skip: !isUpcoming});

  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const onSuccess = useInviteUpdate();
  const accept = useSubmit(useAcceptInviteMutation(), {
    successMessage: translateMessage('invites.acceptedToast'),
    onSuccess,
  });
  const decline = useSubmit(useDeclineInviteMutation(), {onSuccess});
  const cancel = useSubmit(useCancelInviteMutation(), {onSuccess});

  return {
    invite,
    state,
    isRecipient,
    ownPlayer,
    opponent,
    stakes: isUpcoming ? stakesQuery.currentData : undefined,
    isAccepting: accept.isSubmitting,
    acceptInvite: () => accept.submit({inviteId}),
    confirmation: invite.status === 'open' ? confirmation : null,
    setConfirmation,
    closeConfirmation: () => setConfirmation(null),
    isClosing: decline.isSubmitting || cancel.isSubmitting,
    closeInvite: () => (isRecipient ? decline : cancel).submit({inviteId}),
    openCounterForm: () =>
      navigation.navigate('InviteForm', {
        ...pairing,
        counteredInviteId: inviteId,
      }),
    openInviteForm: () =>
      navigation.replace('InviteForm', {...pairing, leagueSeasonId}),
    openRecordMatch: (scheduledMatchId: string) =>
      navigation.navigate('RecordMatch', {
        ...pairing,
        leagueSeasonId,
        scheduledMatchId,
      }),
    openInvite: (otherInviteId: string) =>
      navigation.setParams({inviteId: otherInviteId}),
    openMatch: (matchId: string) =>
      navigation.navigate('MatchDetail', {matchId}),
    openClub: (clubId: string) => navigation.navigate('ClubDetail', {clubId}),
    openProfile: () =>
      navigation.navigate('PlayerProfile', {playerId: opponent.id}),
  };
}

export interface InviteSectionProps {
  viewModel: ReturnType<typeof useInviteDetailViewModel>;
}
