import type {CaseSummary, Match} from '@/data/api';

import {formatInlineScore} from './numbers';
import {translateMessage} from './translate';

/** "Mira Holt 5–3 Tom Reyes". */
export function formatMatchResult(match: Match): string {
  const score = formatInlineScore(match.framesA ?? 0, match.framesB ?? 0);
  return `${match.playerA.displayName} ${score} ${match.playerB.displayName}`;
}

/** The club, event, result or players that the case concerns. */
export function formatCaseSubject({
  club,
  event,
  match,
  parties,
}: CaseSummary): string {
  if (match) {
    return formatMatchResult(match);
  }
  return (
    (club ?? event)?.name ?? parties.map(party => party.displayName).join(' · ')
  );
}

/** Why the system opened the case; undefined if a player did. */
export function formatCaseCause({
  kind,
  event,
  reports,
}: CaseSummary): string | undefined {
  const trigger = reports[0]?.trigger;
  if (trigger) {
    return translateMessage(`moderation.triggers.${trigger}`);
  }
  if (event) {
    return translateMessage('moderation.inactiveOrganizer');
  }
  return kind === 'held_match'
    ? translateMessage('moderation.heldMatch')
    : undefined;
}
