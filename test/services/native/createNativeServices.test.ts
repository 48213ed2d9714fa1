import AsyncStorage from '@react-native-async-storage/async-storage';

import {createNativeServices} from '@/services/native';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
// These load a native module on import, and have tests of their own.
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('@sentry/react-native', () => ({}));
jest.mock('react-native-geolocation-service', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-share', () => ({}));

const services = createNativeServices({
  apiBaseUrl: 'https://api.cueline.test/',
});

test('the API address loses its trailing slash', () => {
  expect(services.apiBaseUrl).toBe('https://api.cueline.test');
});

test('values are stored in the default instance, which iCloud does not back up', async () => {
  await services.storage.setItem('persist:cache', 'stored');

  expect(await AsyncStorage.getItem('persist:cache')).toBe('stored');
});
