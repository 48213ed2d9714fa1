import type {Action} from '@reduxjs/toolkit';
import {type CombinedState, createApi} from '@reduxjs/toolkit/query/react';
import {REHYDRATE} from 'redux-persist';

import {baseQuery} from './baseQuery';

export const CACHE_PERSIST_KEY = 'cache';

type ApiState = CombinedState<Record<never, never>, never, 'api'>;

interface CacheRehydration extends Action {
  key: string;
  payload?: Partial<ApiState>;
}

function isCacheRehydration(action: Action): action is CacheRehydration {
  return (
    action.type === REHYDRATE &&
    'key' in action &&
    action.key === CACHE_PERSIST_KEY
  );
}

/** The API without endpoints. Import `api` from `@/data/api` instead. */
export const baseApi = createApi({
  baseQuery,
  endpoints: () => ({}),
  // Restored and retained entries may be out of date, and receive their tags from this fetch.
  refetchOnMountOrArgChange: true,
  // By default one slow request would delay every realtime update.
  invalidationBehavior: 'immediately',
  extractRehydrationInfo(action) {
    if (!isCacheRehydration(action) || !action.payload?.queries) {
      return undefined;
    }
    return {
      queries: action.payload.queries,
      mutations: {},
      provided: {tags: {}, keys: {}},
    } as ApiState;
  },
});
