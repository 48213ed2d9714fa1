import {QueryStatus} from '@reduxjs/toolkit/query';

import {isTransientError} from '../api/errors';
import {offlineEndpoints} from './offlineEndpoints';

/** Android fails to read a stored value above about 2 MB. */
export const MAX_CACHE_BYTES = 1_500_000;

export interface CacheEntry {
  status: QueryStatus;
  endpointName?: string;
  originalArgs?: unknown;
  requestId?: string;
  data?: unknown;
  error?: unknown;
  fulfilledTimeStamp?: number;
}

export type CacheEntries = Record<string, CacheEntry | undefined>;

const byteCountsByEntry = new WeakMap<CacheEntry, number>();

/** Upper bound of the UTF-8 size of `value` after redux-persist has serialized it twice. */
function countStoredBytes(value: unknown): number {
  const text = JSON.stringify(JSON.stringify(value));
  const nonAsciiCount = text.length - text.replace(/[^ -~]+/g, '').length;
  return text.length + 2 * nonAsciiCount;
}

/** RTK Query does not restore a pending entry, and restores a rejected one with its error. */
function markFulfilled(entry: CacheEntry): CacheEntry {
  const {endpointName, originalArgs, requestId, data, fulfilledTimeStamp} =
    entry;
  return {
    status: QueryStatus.fulfilled,
    endpointName,
    originalArgs,
    requestId,
    data,
    fulfilledTimeStamp,
  };
}

function getByteCount(cacheKey: string, entry: CacheEntry): number {
  const byteCount =
    byteCountsByEntry.get(entry) ??
    countStoredBytes({[cacheKey]: markFulfilled(entry)});
  byteCountsByEntry.set(entry, byteCount);
  return byteCount;
}

/** After a refusal such as 404, the earlier data must not reappear. */
function hasUsableData({data, error}: CacheEntry): boolean {
  return data !== undefined && (!error || isTransientError(error));
}

/** Lists the entries of offline endpoints that have data: prefetched endpoints first, then newest first. */
function listEntriesByPriority(queries: CacheEntries) {
  return Object.entries(queries)
    .flatMap(([cacheKey, entry]) => {
      const endpoint = offlineEndpoints.find(
        ({name}) => name === entry?.endpointName,
      );
      return endpoint && entry && hasUsableData(entry)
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
