import {api, type ListMatchesApiArg, type Match} from '../api';
import {buildPagedQuery} from '../api/pagination';

/** Argument of the `listMatches` entry that is fetched ahead for offline use. */
export const RECENT_MATCHES_ARG: ListMatchesApiArg = {limit: 200};

export const {useMatchPagesInfiniteQuery} = api.injectEndpoints({
  endpoints: build => ({
    matchPages: buildPagedQuery<ListMatchesApiArg, Match>(
      build,
      'matches',
      params => ({url: '/matches', params}),
    ),
  }),
});

/** Reads the prefetched newest matches without sending a request. */
export function useRecentMatches() {
  return api.endpoints.listMatches.useQueryState(RECENT_MATCHES_ARG);
}
