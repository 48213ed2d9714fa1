import {
  api,
  type ListRankingsApiArg,
  type PlayerCard,
  type PlayerSummary,
  type RankingEntry,
  type SearchPlayersApiArg,
} from '../api';
import {buildPagedQuery} from '../api/pagination';

export const playersApi = api.injectEndpoints({
  endpoints: build => ({
    playerPages: buildPagedQuery<SearchPlayersApiArg, PlayerCard>(
      build,
      'players',
      params => ({url: '/players', params}),
    ),
    blockedPlayerPages: buildPagedQuery<object, PlayerSummary>(
      build,
      'players',
      params => ({url: '/players/blocked', params}),
    ),
    rankingPages: buildPagedQuery<ListRankingsApiArg, RankingEntry>(
      build,
      'rankings',
      params => ({url: '/rankings', params}),
    ),
  }),
});

export const {
  usePlayerPagesInfiniteQuery,
  useBlockedPlayerPagesInfiniteQuery,
  useRankingPagesInfiniteQuery,
} = playersApi;
