import type {GameType, Match, MatchStatus} from '@/data/api';
import type {QueuedMatch} from '@/data/offlineQueue/queuedMatch';

export interface HistoryFilter {
  gameType?: GameType;
  status?: MatchStatus;
}

export type HistoryItem =
  | {key: string; match: Match; queuedMatch?: undefined}
  | {key: string; match?: undefined; queuedMatch: QueuedMatch};

function isIncluded(
  filter: HistoryFilter,
  gameType: GameType,
  status: MatchStatus,
): boolean {
  return (
    (filter.gameType ?? gameType) === gameType &&
    (filter.status ?? status) === status
  );
}

/** Applies the server's filters to cached matches. */
export function filterMatches(
  matches: Match[],
  filter: HistoryFilter,
): Match[] {
  return matches.filter(({gameType, status}) =>
    isIncluded(filter, gameType, status),
  );
}

/** Lists the queued matches, newest first, above the stored ones. Queued matches count as pending. */
export function buildHistoryItems(
  queuedMatches: QueuedMatch[],
  matches: Match[],
  filter: HistoryFilter,
): HistoryItem[] {
  // After a lost response, a match is both stored and still queued.
  const storedIds = new Set(matches.map(match => match.clientRequestId));
  const queuedItems = queuedMatches
    .filter(
      ({report}) =>
        !storedIds.has(report.id) &&
        isIncluded(filter, report.gameType, 'pending_confirmation'),
    )
    .map(queuedMatch => ({key: `queued:${queuedMatch.report.id}`, queuedMatch}))
    .reverse();
  return [...queuedItems, ...matches.map(match => ({key: match.id, match}))];
}
