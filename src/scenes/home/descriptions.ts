import type {Invite, Match} from '@/data/api';
import {
  formatDateTime,
  formatRelativeTime,
  formatInlineScore,
  translateMessage,
} from '@/i18n';
import {getMatchSides} from '@/utils/matchSides';

export function joinDetails(
  ...details: (string | null | undefined | false)[]
): string {
  return details.filter(Boolean).join(' · ');
}

/** The claim that `accountId` is asked to confirm, made by the opponent or an organizer. */
export function describeReport(match: Match, accountId: string): string {
  const [own, opponent] = getMatchSides(match, accountId);
  const source =
    match.reporterId === opponent.player.id ? 'reported' : 'entered';
  return translateMessage(
    `home.waiting.${source}${own.isWinner ? 'Win' : 'Loss'}`,
    {
      name: opponent.player.displayName,
      score: formatInlineScore(own.frames ?? 0, opponent.frames ?? 0),
    },
  );
}

export function describeDeadline({gameType, autoConfirmsAt}: Match): string {
  return joinDetails(
    translateMessage(`gameTypes.${gameType}`),
    autoConfirmsAt !== null &&
      Date.parse(autoConfirmsAt) > Date.now() &&
      translateMessage('home.waiting.autoConfirms', {
        time: formatRelativeTime(autoConfirmsAt),
      }),
  );
}

export function describeInvite(invite: Invite): string {
  const name = invite.sender.displayName;
  if (invite.counteredInviteId !== null) {
    return translateMessage('home.waiting.counterOffer', {name});
  }
  const kind = invite.leagueSeasonId === null ? 'invite' : 'challenge';
  return translateMessage(`home.waiting.${kind}`, {name});
}

export function describeProposal(invite: Invite): string {
  return joinDetails(
    translateMessage(`gameTypes.${invite.gameType}`),
    invite.isTimePassed
      ? translateMessage('home.waiting.timePassed')
      : formatDateTime(invite.proposedAt),
    invite.club?.name,
  );
}
