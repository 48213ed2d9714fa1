import {
  api,
  type ListOrganizedTournamentsApiArg,
  type ListTournamentsApiArg,
  type TournamentListItem,
} from '../api';
import {buildPagedQuery} from '../api/pagination';

export const tournamentPagesApi = api.injectEndpoints({
  endpoints: build => ({
    tournamentPages: buildPagedQuery<ListTournamentsApiArg, TournamentListItem>(
      build,
      'tournaments',
      params => ({url: '/tournaments', params}),
    ),
    organizedTournamentPages: buildPagedQuery<
      ListOrganizedTournamentsApiArg,
      TournamentListItem
    >(build, 'tournaments', params => ({
      url: '/tournaments/organized',
      params,
    })),
  }),
});

export const {
  useTournamentPagesInfiniteQuery,
  useOrganizedTournamentPagesInfiniteQuery,
} = tournamentPagesApi;

/** The lists of the Tournaments tab, in its order. */
export const LISTED_STATUSES = ['registration', 'live', 'finished'] as const;

export type ListedStatus = (typeof LISTED_STATUSES)[number];
