import type {InviteDetail} from '@/data/api';

/** The situation of an invite from one player's side. Each has its own headline and actions. */
type InviteState =
  | 'received'
  | 'receivedChallenge'
  | 'receivedCounter'
  | 'sent'
  | 'accepted'
  | 'played'
  | 'matchCancelled'
  | 'declined'
  | 'declinedByYou'
  | 'countered'
  | 'expired'
  | 'cancelled';

function getReceivedState(invite: InviteDetail): InviteState {
  if (invite.counteredInviteId !== null) {
    return 'receivedCounter';
  }
  return invite.leagueSeasonId === null ? 'received' : 'receivedChallenge';
}

function getAcceptedState({match}: InviteDetail): InviteState {
  if (match?.status === 'cancelled') {
    return 'matchCancelled';
  }
  return match?.status === 'scheduled' ? 'accepted' : 'played';
}

export function getInviteState(
  invite: InviteDetail,
  isRecipient: boolean,
): InviteState {
  switch (invite.status) {
    case 'open':
      return isRecipient ? getReceivedState(invite) : 'sent';
    case 'accepted':
      return getAcceptedState(invite);
    case 'declined':
      return isRecipient ? 'declinedByYou' : 'declined';
    default:
      return invite.status;
  }
}
