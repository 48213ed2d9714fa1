import {api, type ListTournamentsApiArg, type TournamentListItem} from '../api';
import {buildPagedQuery} from '../api/pagination';

export const tournamentPagesApi = api.injectEndpoints({
  endpoints: build => ({
    tournamentPages: buildPagedQuery<ListTournamentsApiArg, TournamentListItem>(
      build,
      'tournaments',
      params => ({url: '/tournaments', params}),
    ),
  }),
});

export const {useTournamentPagesInfiniteQuery} = tournamentPagesApi;
