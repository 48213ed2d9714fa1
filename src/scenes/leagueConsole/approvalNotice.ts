import type {Match} from '@/data/api';
import {formatRelativeTime, translateMessage} from '@/i18n';

interface ApprovalNotice {
  reason: string;
  /** Who decides the result instead. */
  nextStep: string;
}

function getConfirmerName({playerA, playerB, confirmerId}: Match): string {
  return (playerA.id === confirmerId ? playerA : playerB).displayName;
}

function formatReason(match: Match, organizerId: string): string {
  if (match.status === 'disputed') {
    return translateMessage('leagueConsole.results.reasons.disputed');
  }
  if (match.isUnderReview) {
    return translateMessage('leagueConsole.results.reasons.underReview');
  }
  if ([match.playerAId, match.playerBId].includes(organizerId)) {
    return translateMessage('leagueConsole.results.reasons.played');
  }
  if (match.reporterId === organizerId) {
    return translateMessage('leagueConsole.results.reasons.entered');
  }
  return translateMessage('leagueConsole.results.reasons.newPlayer', {
    name: getConfirmerName(match),
  });
}

function formatNextStep(match: Match, organizerId: string): string {
  if (match.autoConfirmsAt === null) {
    return translateMessage('leagueConsole.results.needsModerator');
  }
  return translateMessage(
    match.confirmerId === organizerId
      ? 'leagueConsole.results.needsOwnAnswer'
      : 'leagueConsole.results.needsConfirmer',
    {
      name: getConfirmerName(match),
      time: formatRelativeTime(match.autoConfirmsAt),
    },
  );
}

/** Explains an unresolved `match` that the server does not let the organizer approve. */
export function buildApprovalNotice(
  match: Match,
  organizerId: string,
): ApprovalNotice {
  return {
    reason: formatReason(match, organizerId),
    nextStep: formatNextStep(match, organizerId),
  };
}
