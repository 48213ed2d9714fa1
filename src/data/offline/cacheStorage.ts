import type {PersistState, Storage} from 'redux-persist';

import type {KeyValueStorage} from '@/services';

import type {CacheEntries} from './cacheEntries';

interface PersistedCache {
  queries: CacheEntries;
  _persist: PersistState;
}

function hasSameData(first: CacheEntries, second: CacheEntries): boolean {
  return Object.keys({...first, ...second}).every(
    cacheKey =>
      first[cacheKey]?.data === second[cacheKey]?.data &&
      first[cacheKey]?.fulfilledTimeStamp ===
        second[cacheKey]?.fulfilledTimeStamp,
  );
}

/** redux-persist's format, which its default deserializer reads. */
function serializeCache({queries, _persist}: PersistedCache): string {
  return JSON.stringify({
    queries: JSON.stringify(queries),
    _persist: JSON.stringify(_persist),
  });
}

/**
 * A storage for `serialize: false` that skips a write without new data. redux-persist writes
 * whenever a request starts or fails, and serializing a full cache blocks the screen.
 */
export function createCacheStorage(storage: KeyValueStorage): Storage {
  let lastWrite: {queries: CacheEntries; result: Promise<void>} | undefined;
  return {
    getItem: key => storage.getItem(key),
    removeItem: key => storage.removeItem(key),
    setItem(key, cache: PersistedCache) {
      if (!lastWrite || !hasSameData(lastWrite.queries, cache.queries)) {
        const result = storage
          .setItem(key, serializeCache(cache))
          .catch(error => {
            lastWrite = undefined;
            throw error;
          });
        lastWrite = {queries: cache.queries, result};
      }
      return lastWrite.result;
    },
  };
}
