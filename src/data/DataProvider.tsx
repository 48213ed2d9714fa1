import {type PropsWithChildren, useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {Provider} from 'react-redux';

import type {Services, Unsubscribe} from '@/services';

import {createHttpClient} from './api/httpClient';
import {
  appForegrounded,
  networkChanged,
} from './connectivity/connectivitySlice';
import {RealtimeProvider} from './realtime/RealtimeProvider';
import {type AppStore, createAppStore} from './store/createAppStore';

function subscribeToDevice({store, dependencies}: AppStore): Unsubscribe {
  const unsubscribeFromNetwork = dependencies.services.network.subscribe(
    hasNetwork => store.dispatch(networkChanged(hasNetwork)),
  );
  const appStateSubscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      store.dispatch(appForegrounded());
    } else {
      void dependencies.flushPersistedState();
    }
  });
  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}

/** Provides the store and the socket. Renders `children` once the stored state is restored. */
export function DataProvider({
  services,
  children,
}: PropsWithChildren<{services: Services}>) {
  const [restoredStore, setRestoredStore] = useState<AppStore>();

  useEffect(() => {
    const httpClient = createHttpClient(services.apiBaseUrl);
    const appStore = createAppStore(services, httpClient);
    const unsubscribeFromDevice = subscribeToDevice(appStore);
    appStore
      .restoreState()
      .catch(error => services.crashReporter.reportError(error))
      .finally(() => setRestoredStore(appStore));
    return () => {
      unsubscribeFromDevice();
      appStore.stopListeners();
      setRestoredStore(undefined);
    };
  }, [services]);

  if (!restoredStore) {
    return null;
  }
  return (
    <Provider store={restoredStore.store}>
      <RealtimeProvider dependencies={restoredStore.dependencies}>
        {children}
      </RealtimeProvider>
    </Provider>
  );
}
