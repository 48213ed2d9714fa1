import {QueryStatus} from '@reduxjs/toolkit/query';

import {isTransientError} from '../api/errors';
import type {OfflineEndpoint} from './offlineEndpoint';
import {offlineEndpoints} from './offlineEndpoints';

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

/** After a refusal such as 404, the earlier data must not reappear. */
function hasUsableData({data, error}: CacheEntry): boolean {
  return data !== undefined && (!error || isTransientError(error));
}

/** Returns undefined unless `entry` is to be kept for offline use. */
export function findOfflineEndpoint(
  entry: CacheEntry,
): OfflineEndpoint | undefined {
  return hasUsableData(entry)
    ? offlineEndpoints.find(
        ({name, shouldRetain}) =>
          name === entry.endpointName && shouldRetain(entry.originalArgs),
      )
    : undefined;
}

/** RTK Query does not restore a pending entry, and restores a rejected one with its error. */
export function markFulfilled(entry: CacheEntry): CacheEntry {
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
