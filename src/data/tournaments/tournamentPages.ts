import {
  api,
  type ListPastTournamentsApiArg,
  type ListTournamentsApiArg,
  type PastTournament,
  type TournamentListItem,
} from '../api';
import {buildPagedQuery} from '../api/pagination';

/** The lists of the Tournaments tab, in its order. */
export const LISTED_STATUSES = ['registration', 'live', 'finished'] as const;

export type ListedStatus = (typeof LISTED_STATUSES)[number];

export const tournamentPagesApi = api.injectEndpoints({
  endpoints: build => ({
    tournamentPages: buildPagedQuery<ListTournamentsApiArg, TournamentListItem>(
      build,
      'tournaments',
      params => ({url: '/tournaments', params}),
    ),
    organizedTournamentPages: buildPagedQuery<object, TournamentListItem>(
      build,
      'tournaments',
      params => ({url: '/tournaments/organized', params}),
    ),
    pastTournamentPages: buildPagedQuery<
      ListPastTournamentsApiArg,
      PastTournament
    >(build, 'tournaments', ({playerId, ...params}) => ({
      url: `/players/${encodeURIComponent(playerId)}/tournaments`,
      params,
    })),
  }),
});

export const {
  useTournamentPagesInfiniteQuery,
  useOrganizedTournamentPagesInfiniteQuery,
  usePastTournamentPagesInfiniteQuery,
} = tournamentPagesApi;
