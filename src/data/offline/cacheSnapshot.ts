import {
  type CacheEntries,
  type CacheEntry,
  findOfflineEndpoint,
  markFulfilled,
} from './cacheEntries';

/** Android fails to read a stored value above about 2 MB. */
export const MAX_CACHE_BYTES = 1_500_000;

const byteCountsByEntry = new WeakMap<CacheEntry, number>();

/** Upper bound of the UTF-8 size of `value` after redux-persist has serialized it twice. */
function countStoredBytes(value: unknown): number {
  const text = JSON.stringify(JSON.stringify(value));
  const nonAsciiCount = text.length - text.replace(/[^ -~]+/g, '').length;
  return text.length + 2 * nonAsciiCount;
}

function getByteCount(cacheKey: string, entry: CacheEntry): number {
  const byteCount =
    byteCountsByEntry.get(entry) ??
    countStoredBytes({[cacheKey]: markFulfilled(entry)});
  byteCountsByEntry.set(entry, byteCount);
  return byteCount;
}

/** Lists the entries of offline endpoints that have data: prefetched endpoints first, then newest first. */
function listEntriesByPriority(queries: CacheEntries) {
  return Object.entries(queries)
    .flatMap(([cacheKey, entry]) => {
      const endpoint = entry && findOfflineEndpoint(entry);
      return endpoint
        ? [{cacheKey, entry, isPrefetched: endpoint.prefetches.length > 0}]
        : [];
    })
    .sort(
      (first, second) =>
        Number(second.isPrefetched) - Number(first.isPrefetched) ||
        (second.entry.fulfilledTimeStamp ?? 0) -
          (first.entry.fulfilledTimeStamp ?? 0),
    );
}

/** Selects the entries of `queries` to store, within `MAX_CACHE_BYTES`. */
export function createCacheSnapshot(queries: CacheEntries): CacheEntries {
  const snapshot: CacheEntries = {};
  let remainingBytes = MAX_CACHE_BYTES;
  for (const {cacheKey, entry} of listEntriesByPriority(queries)) {
    const byteCount = getByteCount(cacheKey, entry);
    if (byteCount <= remainingBytes) {
      snapshot[cacheKey] = markFulfilled(entry);
      remainingBytes -= byteCount;
    }
  }
  return snapshot;
}
