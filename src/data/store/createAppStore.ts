import {configureStore, createListenerMiddleware} from '@reduxjs/toolkit';
import type {AxiosInstance} from 'axios';
import {type Persistor, persistStore} from 'redux-persist';

import type {Services} from '@/services';

import {api} from '../api';
import {addConnectivityListeners} from '../connectivity/connectivityListeners';
import {addRunningScoreListeners} from '../liveScore/runningScoreListeners';
import {addPushListeners} from '../notifications/pushListeners';
import {addPrefetchListeners} from '../offline/prefetchListeners';
import {addQueueListeners} from '../offlineQueue/queueListeners';
import {createQueueStorage} from '../offlineQueue/queueStorage';
import {applyLanguage} from '../preferences/applyLanguage';
import {addSessionListeners} from '../session/sessionListeners';
import {sessionExpired} from '../session/sessionSlice';
import {restoreSession} from '../session/sessionThunks';
import {createTokenManager} from '../session/tokenManager';
import type {StoreDependencies} from './dependencies';
import {createRootReducer} from './rootReducer';
import type {AppDispatch, RootState} from './types';

function createListeners(extra: StoreDependencies) {
  const listeners = createListenerMiddleware<
    RootState,
    AppDispatch,
    StoreDependencies
  >({extra, onError: error => extra.services.crashReporter.reportError(error)});
  addConnectivityListeners(listeners.startListening);
  addSessionListeners(listeners.startListening);
  addPrefetchListeners(listeners.startListening);
  addQueueListeners(listeners.startListening);
  addRunningScoreListeners(listeners.startListening);
  addPushListeners(listeners.startListening);
  return listeners;
}

export function createAppStore(services: Services, httpClient: AxiosInstance) {
  let persistor: Persistor | undefined;
  const dependencies: StoreDependencies = {
    services,
    httpClient,
    tokenManager: createTokenManager({
      httpClient,
      tokenStorage: services.tokenStorage,
      onExpire(): void {
        store.dispatch(sessionExpired());
      },
    }),
    queueStorage: createQueueStorage(services.storage),
    async flushPersistedState() {
      await persistor?.flush();
    },
  };
  const listeners = createListeners(dependencies);
  const store = configureStore({
    reducer: createRootReducer(services.storage),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: dependencies},
        // These development checks traverse the whole cache after every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });

  /** Restores the stored state, the language and the session. */
  async function restoreState(): Promise<void> {
    await new Promise<void>(resolve => {
      persistor = persistStore(store, null, resolve);
    });
    store.dispatch(
      applyLanguage(store.getState().preferences.languagePreference),
    );
    await store.dispatch(restoreSession());
  }

  return {
    store,
    dependencies,
    restoreState,
    stopListeners: listeners.clearListeners,
  };
}

export type AppStore = ReturnType<typeof createAppStore>;
