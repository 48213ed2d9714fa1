import type {Reducer} from '@reduxjs/toolkit';
import {
  createTransform,
  type PersistConfig,
  type PersistedState,
  persistReducer,
  type Storage,
} from 'redux-persist';

import type {KeyValueStorage} from '@/services';

import {CACHE_PERSIST_KEY} from '../api/baseApi';
import {SCHEMA_VERSION} from '../api/generated/version';
import {createCacheSnapshot} from '../offline/cacheSnapshot';
import {createCacheStorage} from '../offline/cacheStorage';

/** Increment when the shape of a slice that `persistSlice` stores changes incompatibly. */
const SLICE_VERSION = 1;
/** Cueline 1.0.0 computed `SCHEMA_VERSION` from every schema. This maps that value to the current formula's. */
const VERSION_ALIASES: Record<number, number> = {2076881108: 345155599};
const CACHE_WRITE_INTERVAL_MS = 250;

async function discardOtherVersions(
  state: PersistedState,
  currentVersion: number,
): Promise<PersistedState> {
  if (!state) {
    return undefined;
  }
  const {version} = state._persist;
  return (VERSION_ALIASES[version] ?? version) === currentVersion
    ? state
    : undefined;
}

function createPersistConfig<State>(
  key: string,
  version: number,
  storage: Storage,
): PersistConfig<State> {
  // After a timeout, redux-persist would overwrite the stored state with the initial state.
  return {key, version, storage, migrate: discardOtherVersions, timeout: 0};
}

/** Stores `slice` under its own key: all of it, or only `fields`. */
export function persistSlice<State>(
  slice: {name: string; reducer: Reducer<State>},
  storage: KeyValueStorage,
  fields?: (keyof State & string)[],
) {
  return persistReducer<State>(
    {
      ...createPersistConfig(slice.name, SLICE_VERSION, storage),
      whitelist: fields,
    },
    slice.reducer,
  );
}

/** Stores the offline entries of the query cache. An app with another `SCHEMA_VERSION` discards them. */
export function persistCache<State>(
  reducer: Reducer<State>,
  storage: KeyValueStorage,
) {
  return persistReducer<State>(
    {
      ...createPersistConfig(
        CACHE_PERSIST_KEY,
        SCHEMA_VERSION,
        createCacheStorage(storage),
      ),
      serialize: false,
      whitelist: ['queries'],
      transforms: [
        createTransform(createCacheSnapshot, null, {whitelist: ['queries']}),
      ],
      // `extractRehydrationInfo` merges the entries.
      stateReconciler: false,
      throttle: CACHE_WRITE_INTERVAL_MS,
    },
    reducer,
  );
}
