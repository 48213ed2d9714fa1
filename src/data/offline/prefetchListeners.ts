import {socketConnected} from '../connectivity/connectivitySlice';
import {SOCKET_TIMEOUT_MS} from '../realtime/socketTimeout';
import {selectSignedInAccountId, sessionStarted} from '../session/sessionSlice';
import type {AppStartListening} from '../store/types';
import {offlineEndpoints} from './offlineEndpoints';

/** Keeps the prefetched queries subscribed during a session, so that invalidation refetches them. */
export function addPrefetchListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: sessionStarted,
    async effect(
      _action,
      {cancelActiveListeners, condition, dispatch, getState},
    ) {
      cancelActiveListeners();
      // The socket's first connection refetches every subscribed query, so subscribe after it.
      await condition(socketConnected.match, SOCKET_TIMEOUT_MS);
      if (!selectSignedInAccountId(getState())) {
        return;
      }

      const subscriptions = offlineEndpoints
        .flatMap(({prefetches}) => prefetches)
        .map(subscribe => dispatch(subscribe));
      await condition((_next, state) => !selectSignedInAccountId(state));
      subscriptions.forEach(subscription => subscription.unsubscribe());
    },
  });
}
