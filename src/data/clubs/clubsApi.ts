import {
  api,
  type Club,
  type NearbyClubsRequest,
  type TournamentListItem,
} from '../api';
import {buildPagedQuery} from '../api/pagination';

// The first page is the offline copy, so it has to hold a whole city.
const PAGE_SIZE = 100;

/** The argument of `clubPages` that lists the profile city. */
export const CITY_CLUBS = {query: ''};

export const clubsApi = api.injectEndpoints({
  endpoints: build => ({
    clubPages: buildPagedQuery<{query: string}, Club>(
      build,
      'clubs',
      params => ({url: '/clubs', params: {...params, limit: PAGE_SIZE}}),
    ),
    // Never an offline endpoint: its cache key contains the player's position.
    nearbyClubPages: buildPagedQuery<NearbyClubsRequest, Club>(
      build,
      'clubs',
      body => ({url: '/clubs/nearby', method: 'POST', body}),
    ),
    clubTournamentPages: buildPagedQuery<{clubId: string}, TournamentListItem>(
      build,
      'tournaments',
      ({clubId, cursor}) => ({
        url: `/clubs/${encodeURIComponent(clubId)}/tournaments`,
        params: {cursor},
      }),
    ),
  }),
});

export const {
  useClubPagesInfiniteQuery,
  useClubTournamentPagesInfiniteQuery,
  useNearbyClubPagesInfiniteQuery,
} = clubsApi;
