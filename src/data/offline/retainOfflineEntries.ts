import type {Reducer} from '@reduxjs/toolkit';

import {api} from '../api';
import {
  type CacheEntries,
  findOfflineEndpoint,
  markFulfilled,
} from './cacheEntries';

function listRemovedOfflineEntries(
  previous: CacheEntries,
  current: CacheEntries,
) {
  return Object.entries(previous).flatMap(([cacheKey, entry]) =>
    entry && !current[cacheKey] && findOfflineEndpoint(entry)
      ? [[cacheKey, markFulfilled(entry)] as const]
      : [],
  );
}

/**
 * RTK Query removes an unsubscribed entry after `keepUnusedDataFor` and when one of its tags is
 * invalidated, which would erase the stored copy too. The returned reducer keeps the entries of
 * offline endpoints until `resetApiState`. They are refetched when a screen next subscribes.
 */
export function retainOfflineEntries<State extends {queries: CacheEntries}>(
  reducer: Reducer<State>,
): Reducer<State> {
  return (previousState, action) => {
    const state = reducer(previousState, action);
    if (
      !previousState ||
      previousState.queries === state.queries ||
      api.util.resetApiState.match(action)
    ) {
      return state;
    }
    const entries = listRemovedOfflineEntries(
      previousState.queries,
      state.queries,
    );
    return entries.length === 0
      ? state
      : {...state, queries: {...state.queries, ...Object.fromEntries(entries)}};
  };
}
