import type {CaseKind, CaseSummary, Match} from '@/data/api';

export const CASE_KINDS = [
  'dispute',
  'report',
  'system_report',
  'held_match',
  'club',
  'league',
  'tournament',
] as const satisfies readonly CaseKind[];

const VOIDABLE_STATUSES: readonly Match['status'][] = [
  'pending_confirmation',
  'disputed',
  'confirmed',
];

export function isCaseAboutPlayers({match, club, event}: CaseSummary): boolean {
  return !match && !club && !event;
}

/** True if the moderator neither played `match` nor entered its result. */
function canModerateMatch(match: Match, moderatorId: string): boolean {
  return ![match.playerAId, match.playerBId, match.reporterId].includes(
    moderatorId,
  );
}

export function canVoidMatch(match: Match, moderatorId: string): boolean {
  return (
    VOIDABLE_STATUSES.includes(match.status) &&
    canModerateMatch(match, moderatorId)
  );
}

export function canRestoreMatch(match: Match, moderatorId: string): boolean {
  return match.status === 'voided' && canModerateMatch(match, moderatorId);
}

/** Returns `ids` without `id` if it is present, and with it otherwise. */
export function toggleId(ids: readonly string[], id: string): string[] {
  return ids.includes(id)
    ? ids.filter(otherId => otherId !== id)
    : [...ids, id];
}
