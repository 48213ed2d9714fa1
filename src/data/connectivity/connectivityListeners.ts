import {isAnyOf} from '@reduxjs/toolkit';
import type {AxiosInstance} from 'axios';

import {sendRequest} from '../api/httpClient';
import {invalidateAllTags} from '../api/tags';
import {SOCKET_TIMEOUT_MS} from '../realtime/socketTimeout';
import type {AppStartListening} from '../store/types';
import {getBackoffDelayMs} from './backoff';
import {
  appForegrounded,
  connectionLost,
  connectionRestored,
  networkChanged,
  probeRequested,
  selectIsOffline,
  socketConnected,
} from './connectivitySlice';

const PROBE_TIMEOUT_MS = 5_000;
const MAX_PROBE_INTERVAL_MS = 8_000;

async function isServerReachable(httpClient: AxiosInstance): Promise<boolean> {
  const {error} = await sendRequest(httpClient, {
    url: '/health',
    timeoutMs: PROBE_TIMEOUT_MS,
  });
  return error?.status !== null;
}

export function addConnectivityListeners(
  startListening: AppStartListening,
): void {
  startListening({
    matcher: isAnyOf(networkChanged, probeRequested, appForegrounded),
    async effect(_action, listener) {
      const {dispatch, getState, extra} = listener;
      listener.cancelActiveListeners();
      let failureCount = 0;
      while (!(await listener.pause(isServerReachable(extra.httpClient)))) {
        dispatch(connectionLost());
        await listener.delay(
          getBackoffDelayMs(failureCount++, MAX_PROBE_INTERVAL_MS),
        );
      }
      if (selectIsOffline(getState())) {
        dispatch(connectionRestored());
      }
    },
  });

  // Changes made while the socket was not connected are not delivered.
  startListening({
    matcher: isAnyOf(appForegrounded, socketConnected),
    effect(_action, {dispatch}) {
      dispatch(invalidateAllTags());
    },
  });

  // Some networks allow HTTP but block WebSockets.
  startListening({
    actionCreator: connectionRestored,
    async effect(_action, {cancelActiveListeners, condition, dispatch}) {
      cancelActiveListeners();
      if (!(await condition(socketConnected.match, SOCKET_TIMEOUT_MS))) {
        dispatch(invalidateAllTags());
      }
    },
  });
}
