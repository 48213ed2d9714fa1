import {useEffect, useState} from 'react';

import {
  type ClubSummary,
  type InviteDetail,
  useCounterInviteMutation,
  useCreateInviteMutation,
  useGetMatchStakesQuery,
  useListOpenInvitesQuery,
} from '@/data/api';
import {useClubPicker} from '@/data/clubs/useClubPicker';
import {useGameTypeChoice} from '@/data/players/useGameTypeChoice';
import {useSubmit} from '@/data/useSubmit';
import {translateMessage} from '@/i18n';
import type {SceneProps} from '@/navigation/types';

import {getDefaultTime} from './proposedTimes';
import type {InviteSubject} from './useInviteSubject';

export interface InviteFormProps extends SceneProps<'InviteForm'> {
  subject: InviteSubject;
}

interface Proposal {
  time: Date;
  club: ClubSummary | null;
}

function getInitialProposal({
  counteredInvite: invite,
}: InviteSubject): Proposal {
  return {
    time:
      invite && !invite.isTimePassed
        ? new Date(invite.proposedAt)
        : getDefaultTime(new Date()),
    club: invite?.club ?? null,
  };
}

function validateProposal(
  {time, club}: Proposal,
  {counteredInvite: invite}: InviteSubject,
): string | undefined {
  if (time.getTime() <= Date.now()) {
    return translateMessage('invites.form.timePassed');
  }
  const isUnchanged =
    invite &&
    time.getTime() === Date.parse(invite.proposedAt) &&
    club?.id === invite.club?.id;
  return isUnchanged ? translateMessage('invites.form.unchanged') : undefined;
}

export function useInviteFormViewModel({
  navigation,
  route,
  subject,
}: InviteFormProps) {
  const {opponent, fixedGameType, league, counteredInvite} = subject;
  const [gameType, setGameType] = useGameTypeChoice(
    fixedGameType ?? route.params.gameType,
  );
  const [initialProposal] = useState(() => getInitialProposal(subject));
  const [proposal, setProposal] = useState(initialProposal);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [sentInviteId, setSentInviteId] = useState<string>();
  const openInvites = useListOpenInvitesQuery().data?.items;

  const submitOptions = {
    successMessage: translateMessage('invites.form.sent', {
      name: opponent.displayName,
    }),
    onSuccess: (invite: InviteDetail) => setSentInviteId(invite.id),
  };
  const create = useSubmit(useCreateInviteMutation(), submitOptions);
  const counter = useSubmit(useCounterInviteMutation(), submitOptions);
  const isSubmitting =
    create.isSubmitting || counter.isSubmitting || sentInviteId !== undefined;

  // In an effect, so that the discard guard is inactive before the screen is removed.
  useEffect(() => {
    if (sentInviteId === undefined) {
      return;
    }
    if (route.params.counteredInviteId) {
      navigation.popTo('InviteDetail', {inviteId: sentInviteId});
    } else {
      navigation.replace('InviteDetail', {inviteId: sentInviteId});
    }
  }, [navigation, route.params.counteredInviteId, sentInviteId]);

  function sendInvite(): void {
    setHasSubmitted(true);
    if (validateProposal(proposal, subject)) {
      return;
    }
    const proposalRequest = {
      proposedAt: proposal.time.toISOString(),
      clubId: proposal.club?.id,
    };
    if (counteredInvite) {
      void counter.submit({inviteId: counteredInvite.id, proposalRequest});
    } else {
      void create.submit({
        inviteRequest: {
          ...proposalRequest,
          toId: opponent.id,
          gameType,
          leagueSeasonId: league?.seasonId,
        },
      });
    }
  }

  const conflictingInvite = openInvites?.find(
    invite =>
      invite.id !== counteredInvite?.id &&
      invite.gameType === gameType &&
      [invite.fromId, invite.toId].includes(opponent.id),
  );
  const closedInviteId =
    counteredInvite?.status === 'open' || isSubmitting
      ? undefined
      : counteredInvite?.id;

  return {
    ...proposal,
    setTime: (time: Date) => setProposal({...proposal, time}),
    setClub: (club: ClubSummary | null) => setProposal({...proposal, club}),
    stakes: useGetMatchStakesQuery({opponentId: opponent.id, gameType})
      .currentData,
    clubPicker: useClubPicker(),
    gameType,
    setGameType,
    error: hasSubmitted ? validateProposal(proposal, subject) : undefined,
    conflictingInviteId: isSubmitting ? undefined : conflictingInvite?.id,
    closedInviteId,
    hasUnsentChanges:
      proposal !== initialProposal && !isSubmitting && !closedInviteId,
    isSubmitting,
    sendInvite,
    returnToInvite: (inviteId: string) =>
      navigation.popTo('InviteDetail', {inviteId}),
    openInvite: (inviteId: string) =>
      navigation.navigate('InviteDetail', {inviteId}),
  };
}
