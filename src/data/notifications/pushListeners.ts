import {isAnyOf} from '@reduxjs/toolkit';
import {v4 as createUuid} from 'uuid';

import type {KeyValueStorage} from '@/services';

import {api} from '../api';
import {isTransientError} from '../api/errors';
import {
  appForegrounded,
  connectionRestored,
} from '../connectivity/connectivitySlice';
import {sessionEnded, sessionStarted} from '../session/sessionSlice';
import type {AppStartListening} from '../store/types';
import {permissionRead} from './permissionSlice';

const PUSH_TOKEN_KEY = 'pushToken';

/** After these actions the player waits for someone else, so a push first becomes useful. */
const isAwaitingReply = isAnyOf(
  api.endpoints.createInvite.matchFulfilled,
  api.endpoints.counterInvite.matchFulfilled,
  api.endpoints.acceptInvite.matchFulfilled,
  api.endpoints.reportMatch.matchFulfilled,
  api.endpoints.confirmMatch.matchFulfilled,
  api.endpoints.joinLeague.matchFulfilled,
  api.endpoints.registerForTournament.matchFulfilled,
);

/** Without a push vendor, the token is a random id of this installation. */
async function loadPushToken(storage: KeyValueStorage): Promise<string> {
  const storedToken = await storage.getItem(PUSH_TOKEN_KEY);
  if (storedToken !== null) {
    return storedToken;
  }
  const token = createUuid();
  await storage.setItem(PUSH_TOKEN_KEY, token);
  return token;
}

export function addPushListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: sessionStarted,
    async effect({payload: account}, listener) {
      listener.cancelActiveListeners();
      const {push, storage} = listener.extra.services;
      const token = await loadPushToken(storage);
      await push.register(token);
      // The server refuses every write of a suspended account.
      while (account.status === 'active') {
        const {error} = await listener.dispatch(
          api.endpoints.registerPushToken.initiate({pushTokenRequest: {token}}),
        );
        if (!error || !isTransientError(error)) {
          return;
        }
        await listener.condition(isAnyOf(connectionRestored, appForegrounded));
      }
    },
  });

  startListening({
    actionCreator: sessionEnded,
    effect: (_action, {extra}) => extra.services.push.unregister(),
  });

  startListening({
    matcher: isAnyOf(sessionStarted, appForegrounded),
    async effect(_action, {dispatch, extra}) {
      dispatch(
        permissionRead(
          await extra.services.notifications.getPermissionStatus(),
        ),
      );
    },
  });

  startListening({
    matcher: isAwaitingReply,
    async effect(_action, {dispatch, extra}) {
      const {notifications} = extra.services;
      if ((await notifications.getPermissionStatus()) === 'undetermined') {
        dispatch(permissionRead(await notifications.requestPermission()));
      }
    },
  });
}
