import type {BaseQueryFn} from '@reduxjs/toolkit/query';

import {
  probeRequested,
  selectIsOffline,
} from '../connectivity/connectivitySlice';
import type {StoreDependencies} from '../store/dependencies';
import type {ApiError} from './errors';
import {type ApiRequest, type ApiResult, sendRequest} from './httpClient';

export type ApiBaseQuery = BaseQueryFn<ApiRequest, unknown, ApiError>;

/** Sends `request` with the access token, and once more after a refresh if that token is refused. */
async function sendAuthorizedRequest(
  {httpClient, tokenManager}: StoreDependencies,
  request: ApiRequest,
  signal: AbortSignal,
): Promise<ApiResult> {
  const session = tokenManager.getSession();
  const accessToken = session?.getAccessToken();
  const result = await sendRequest(httpClient, request, {accessToken, signal});
  if (result.error?.status !== 401 || !session || !accessToken) {
    return result;
  }
  const renewal = await session.renewAccessToken(accessToken);
  return renewal.error
    ? renewal
    : sendRequest(httpClient, request, {accessToken: renewal.data, signal});
}

export const baseQuery: ApiBaseQuery = async (
  request,
  {dispatch, extra, getState, signal},
) => {
  const dependencies = extra as StoreDependencies;
  const result = await sendAuthorizedRequest(dependencies, request, signal);
  const isUnanswered = result.error?.status === null;
  const isOffline = selectIsOffline(
    getState() as Parameters<typeof selectIsOffline>[0],
  );
  if (isUnanswered !== isOffline && !signal.aborted) {
    dispatch(probeRequested());
  }
  return result;
};
