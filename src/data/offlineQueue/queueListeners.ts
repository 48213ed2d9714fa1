import {isAnyOf} from '@reduxjs/toolkit';

import {getBackoffDelayMs} from '../connectivity/backoff';
import {
  appForegrounded,
  connectionRestored,
  selectIsOffline,
} from '../connectivity/connectivitySlice';
import {selectSignedInAccountId, sessionStarted} from '../session/sessionSlice';
import type {AppStartListening, RootState} from '../store/types';
import {flushRequested, selectHasWaitingMatches} from './offlineQueueSlice';
import {flushOfflineQueue} from './queueSending';
import {loadOfflineQueue} from './queueUpdates';

function shouldFlush(state: RootState, accountId: string): boolean {
  return (
    selectSignedInAccountId(state) === accountId &&
    selectHasWaitingMatches(state) &&
    !selectIsOffline(state)
  );
}

export function addQueueListeners(startListening: AppStartListening): void {
  startListening({
    matcher: isAnyOf(
      sessionStarted,
      connectionRestored,
      appForegrounded,
      flushRequested,
    ),
    async effect(_action, listener) {
      const {dispatch, getState} = listener;
      listener.cancelActiveListeners();
      const accountId = selectSignedInAccountId(getState());
      if (!accountId) {
        return;
      }
      await listener.pause(dispatch(loadOfflineQueue(accountId)));
      let failureCount = 0;
      while (shouldFlush(getState(), accountId)) {
        await listener.pause(dispatch(flushOfflineQueue(accountId)));
        if (selectHasWaitingMatches(getState())) {
          await listener.delay(getBackoffDelayMs(failureCount++));
        }
      }
    },
  });
}
