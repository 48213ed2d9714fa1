import {useEffect, useState} from 'react';

import {
  api,
  type GetBracketApiArg,
  useGetBracketQuery,
  useGetRoundRobinStandingsQuery,
  useGetTournamentScheduleQuery,
} from '../api';
import {invalidateTags} from '../api/tags';
import {useRealtimeEvent, useRealtimeRoom} from '../realtime/hooks';
import {useAppDispatch} from '../store/hooks';
import {applyBracketUpdate, type BracketUpdate} from './bracketUpdates';

export const TOURNAMENT_TAGS = ['tournaments', 'entries', 'brackets'];

interface VersionedQuery {
  currentData?: {version: number};
  isFetching: boolean;
  isError: boolean;
  refetch(): unknown;
}

/** Stays in the tournament's room, and refetches after each join. The hooks below depend on it. */
export function useTournamentUpdates(tournamentId: string): void {
  const dispatch = useAppDispatch();
  useRealtimeRoom(`tournament:${tournamentId}`, () =>
    dispatch(invalidateTags(TOURNAMENT_TAGS)),
  );
}

/**
 * Refetches `query` while its version is below the highest one received. This covers a gap, a
 * reordering, and a response that was read before an update but arrived after it.
 */
function useLatestVersion(
  tournamentId: string,
  {currentData, isFetching, isError, refetch}: VersionedQuery,
  onUpdate?: (update: BracketUpdate) => void,
): void {
  const [latestVersions, setLatestVersions] = useState<Record<string, number>>(
    {},
  );
  const latestVersion = latestVersions[tournamentId] ?? 0;
  const isOutdated =
    currentData !== undefined && currentData.version < latestVersion;

  useRealtimeEvent<BracketUpdate>('bracket:update', update => {
    if (update.tournamentId !== tournamentId) {
      return;
    }
    onUpdate?.(update);
    setLatestVersions(versions => ({
      [tournamentId]: Math.max(versions[tournamentId] ?? 0, update.version),
    }));
    // The effect does not repeat a failed request, so each update retries it once.
    if (isError) {
      refetch();
    }
  });

  useEffect(() => {
    if (isOutdated && !isFetching && !isError) {
      refetch();
    }
  }, [isError, isFetching, isOutdated, refetch]);
}

/** A bracket that applies updates without a request. For a round-robin, pass `round` or `entryId`. */
export function useLiveBracket(filter: GetBracketApiArg) {
  const dispatch = useAppDispatch();
  const query = useGetBracketQuery(filter);
  useLatestVersion(filter.tournamentId, query, update =>
    dispatch(
      api.util.updateQueryData('getBracket', filter, bracket =>
        applyBracketUpdate(bracket, update, filter),
      ),
    ),
  );
  return query;
}

export function useLiveSchedule(tournamentId: string) {
  const query = useGetTournamentScheduleQuery({tournamentId});
  useLatestVersion(tournamentId, query);
  return query;
}

export function useLiveStandings(tournamentId: string) {
  const query = useGetRoundRobinStandingsQuery({tournamentId});
  useLatestVersion(tournamentId, query);
  return query;
}
