import {useAppStatus} from '../AppStatus';

/** The part of an RTK Query result that describes its request. */
export interface QueryStatus {
  error?: {message?: string; status?: number | null};
  isError: boolean;
  isFetching: boolean;
  fulfilledTimeStamp?: number;
  refetch: () => unknown;
}

/** True if the resource is gone or no longer visible, so its cached copy must not show. */
export function isRefused({isError, error}: QueryStatus): boolean {
  return isError && (error?.status === 403 || error?.status === 404);
}

export function useIsStale(query: QueryStatus): boolean {
  return useAppStatus().isOffline || query.isError;
}
