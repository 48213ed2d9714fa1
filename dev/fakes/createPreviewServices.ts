import type {
  KeyValueStorage,
  NetworkStatus,
  Services,
  SharedFile,
  TokenStorage,
} from '@/services';

import {createElement} from '../createElement';
import {fakeDateTimePicker} from './dateTimePicker';
import {getDeviceState, updateDeviceState} from './deviceState';
import {fakeNotifications, fakePushGateway} from './notifications';
import {fakePhotoPicker} from './photoPicker';

const tokenStorage: TokenStorage = {
  load: async () => getDeviceState().tokens,
  save: async tokens => updateDeviceState({tokens}),
  clear: async () => updateDeviceState({tokens: null}),
};

const storage: KeyValueStorage = {
  getItem: async key => sessionStorage.getItem(`app:${key}`),
  setItem: async (key, value) => sessionStorage.setItem(`app:${key}`, value),
  removeItem: async key => sessionStorage.removeItem(`app:${key}`),
};

const network: NetworkStatus = {
  subscribe(listener) {
    const notifyListener = () => listener(navigator.onLine);
    window.addEventListener('online', notifyListener);
    window.addEventListener('offline', notifyListener);
    notifyListener();
    return () => {
      window.removeEventListener('online', notifyListener);
      window.removeEventListener('offline', notifyListener);
    };
  },
};

async function downloadFile({
  fileName,
  mimeType,
  text,
}: SharedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], {type: mimeType}));
  createElement('a', {href, download: fileName}).click();
}

export function createPreviewServices(apiBaseUrl: string): Services {
  return {
    apiBaseUrl,
    tokenStorage,
    storage,
    network,
    push: fakePushGateway,
    notifications: fakeNotifications,
    photoPicker: fakePhotoPicker,
    dateTimePicker: fakeDateTimePicker,
    location: {getCurrentLocation: async () => getDeviceState().location},
    crashReporter: {
      setUserId: () => {},
      // Surfaces as an uncaught error, which fails a Playwright test.
      reportError: error => window.reportError(error),
    },
    shareSheet: {
      share: async content =>
        updateDeviceState({shares: [content, ...getDeviceState().shares]}),
      shareFile: downloadFile,
    },
    keepAwake: {
      activate: () => updateDeviceState({isKeptAwake: true}),
      deactivate: () => updateDeviceState({isKeptAwake: false}),
    },
    systemSettings: {
      openAppSettings: async () =>
        document.getElementById('device-settings')?.scrollIntoView(),
      setColorScheme: () => {},
    },
  };
}
