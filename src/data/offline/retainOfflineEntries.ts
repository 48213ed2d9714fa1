import type {Middleware} from '@reduxjs/toolkit';

import {api} from '../api';
import type {RootState} from '../store/types';
import {offlineEndpoints} from './offlineEndpoints';

/**
 * RTK Query removes an unsubscribed entry after `keepUnusedDataFor` and when one of its tags is
 * invalidated, which would erase the stored copy too. This keeps the entries of offline endpoints.
 * They are refetched when a screen next subscribes.
 */
export const retainOfflineEntries: Middleware<object, RootState> =
  store => next => action => {
    if (api.internalActions.removeQueryResult.match(action)) {
      const entry = store.getState().api.queries[action.payload.queryCacheKey];
      if (offlineEndpoints.some(({name}) => name === entry?.endpointName)) {
        return action;
      }
    }
    return next(action);
  };
