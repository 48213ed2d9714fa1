import {
  api,
  type LeagueSummary,
  type ListLeaguesApiArg,
  type ListOrganizedLeaguesApiArg,
  type ListPastSeasonsApiArg,
  type ListSeasonMatchesApiArg,
  type Match,
  type PastSeason,
} from '../api';
import {buildPagedQuery} from '../api/pagination';

export const leaguePagesApi = api.injectEndpoints({
  endpoints: build => ({
    leaguePages: buildPagedQuery<ListLeaguesApiArg, LeagueSummary>(
      build,
      'leagues',
      params => ({url: '/leagues', params}),
    ),
    organizedLeaguePages: buildPagedQuery<
      ListOrganizedLeaguesApiArg,
      LeagueSummary
    >(build, 'league_console', params => ({url: '/leagues/organized', params})),
    seasonMatchPages: buildPagedQuery<ListSeasonMatchesApiArg, Match>(
      build,
      'leagues',
      ({seasonId, ...params}) => ({
        url: `/seasons/${seasonId}/matches`,
        params,
      }),
    ),
    pastSeasonPages: buildPagedQuery<ListPastSeasonsApiArg, PastSeason>(
      build,
      'leagues',
      ({leagueId, ...params}) => ({
        url: `/leagues/${leagueId}/past-seasons`,
        params,
      }),
    ),
  }),
});

export const {
  useLeaguePagesInfiniteQuery,
  useOrganizedLeaguePagesInfiniteQuery,
  useSeasonMatchPagesInfiniteQuery,
  usePastSeasonPagesInfiniteQuery,
} = leaguePagesApi;
