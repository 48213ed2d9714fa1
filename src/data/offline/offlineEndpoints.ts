import {api} from '../api';
import {CITY_CLUBS, clubsApi} from '../clubs/clubsApi';
import {
  prefetchQuery,
  retainQuery,
  type OfflineEndpoint,
} from './offlineEndpoint';

/**
 * The queries that open without a connection. `prefetchQuery` fetches the given arguments ahead and
 * keeps them up to date; `retainQuery` stores what the player has opened.
 */
export const offlineEndpoints: OfflineEndpoint[] = [
  prefetchQuery(api.endpoints.getAccount, [undefined]),
  prefetchQuery(clubsApi.endpoints.clubPages, [CITY_CLUBS]),
  retainQuery(api.endpoints.getClub),
  retainQuery(api.endpoints.getNotificationSettings),
];
