import {
  api,
  type ListOrganizedTournamentsApiArg,
  type TournamentListItem,
} from '../api';
import {buildPagedQuery} from '../api/pagination';

export const organizedTournamentsApi = api.injectEndpoints({
  endpoints: build => ({
    organizedTournamentPages: buildPagedQuery<
      ListOrganizedTournamentsApiArg,
      TournamentListItem
    >(build, 'tournaments', params => ({
      url: '/tournaments/organized',
      params,
    })),
  }),
});

export const {useOrganizedTournamentPagesInfiniteQuery} =
  organizedTournamentsApi;
