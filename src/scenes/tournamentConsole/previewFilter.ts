import type {GetBracketApiArg, Tournament} from '@/data/api';

/** A round-robin is too large to load whole, so it is read one `round` at a time. */
export function getPreviewFilter(
  {id, format}: Tournament,
  round = 1,
): GetBracketApiArg {
  return format === 'round_robin'
    ? {tournamentId: id, round}
    : {tournamentId: id};
}
