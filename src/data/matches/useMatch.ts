import {skipToken} from '@reduxjs/toolkit/query';

import {type Match, type MatchDetail, useGetMatchQuery} from '../api';
import {useRecentMatches} from './matchQueries';

/** The fields of `MatchDetail` are missing while the match comes from the offline list. */
export type CachedMatch = Match & Partial<MatchDetail>;

/** Queries a match. Until it has loaded, `currentData` is its copy in the prefetched list. */
export function useMatch(matchId: string | undefined) {
  const query = useGetMatchQuery(matchId ? {matchId} : skipToken);
  const recentMatches = useRecentMatches();
  const currentData: CachedMatch | undefined =
    query.currentData ??
    recentMatches.currentData?.items.find(({id}) => id === matchId);
  return {
    ...query,
    currentData,
    fulfilledTimeStamp:
      query.fulfilledTimeStamp ?? recentMatches.fulfilledTimeStamp,
  };
}
