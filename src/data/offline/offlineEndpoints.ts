import {api} from '../api';
import {prefetchQuery, type OfflineEndpoint} from './offlineEndpoint';

/**
 * The queries that open without a connection. `prefetchQuery` fetches the given arguments ahead and
 * keeps them up to date; `retainQuery` stores what the player has opened.
 */
export const offlineEndpoints: OfflineEndpoint[] = [
  prefetchQuery(api.endpoints.getAccount, [undefined]),
];
