import {isAnyOf, isRejectedWithValue} from '@reduxjs/toolkit';

import {getLanguage} from '@/i18n';

import {api} from '../api';
import {isApiError} from '../api/errors';
import {
  appForegrounded,
  connectionRestored,
} from '../connectivity/connectivitySlice';
import type {AppStartListening} from '../store/types';
import {selectAccount, sessionStarted} from './sessionSlice';

export function addSessionListeners(startListening: AppStartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectAccount(state)?.id !== selectAccount(previousState)?.id,
    effect(_action, {getState, extra}) {
      const userId = selectAccount(getState())?.id ?? null;
      extra.services.crashReporter.setUserId(userId);
    },
  });

  // A write that is refused for suspension switches the screens to read-only.
  startListening({
    predicate: action =>
      isRejectedWithValue(action) &&
      isApiError(action.payload) &&
      action.payload.code === 'account_suspended',
    effect(_action, {dispatch}) {
      dispatch(api.util.prefetch('getAccount', undefined, {force: true}));
    },
  });

  // The server writes pushes and e-mails in the account's language.
  startListening({
    matcher: api.endpoints.getAccount.matchFulfilled,
    async effect({payload: account}, listener) {
      const language = getLanguage();
      if (account.status !== 'active' || account.language === language) {
        return;
      }
      const {error} = await listener.dispatch(
        api.endpoints.setLanguage.initiate({languageRequest: {language}}),
      );
      if (error) {
        // A failed mutation also refetches the account, which would repeat it at once.
        listener.unsubscribe();
        await listener.condition(
          isAnyOf(sessionStarted, connectionRestored, appForegrounded),
        );
        listener.subscribe();
      }
    },
  });
}
