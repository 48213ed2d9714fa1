import {hasEntrant} from '@/utils/brackets';

import type {Bracket, GetBracketApiArg, TournamentMatch} from '../api';

/** The payload of the `bracket:update` event. */
export interface BracketUpdate {
  tournamentId: string;
  version: number;
  /** The changed and new matches. */
  matches: TournamentMatch[];
  removedMatchIds: string[];
}

function matchesFilter(
  match: TournamentMatch,
  {round, entryId}: GetBracketApiArg,
): boolean {
  return (
    (round === undefined || match.round === round) &&
    (entryId === undefined || hasEntrant(match, entryId))
  );
}

/**
 * Returns `bracket` itself unless `update` is its next version. Unchanged matches keep their
 * identity. `filter` is the argument with which `bracket` was fetched.
 */
export function applyBracketUpdate(
  bracket: Bracket,
  update: BracketUpdate,
  filter: GetBracketApiArg,
): Bracket {
  if (update.version !== bracket.version + 1) {
    return bracket;
  }
  const outdatedIds = new Set([
    ...update.removedMatchIds,
    ...update.matches.map(({id}) => id),
  ]);
  const matches = [
    ...bracket.matches.filter(({id}) => !outdatedIds.has(id)),
    ...update.matches.filter(match => matchesFilter(match, filter)),
  ].sort((first, second) => first.number - second.number);
  return {...bracket, version: update.version, matches};
}
