import {NativeModules} from 'react-native';

import {createFakeServices} from '../../fakes/createFakeServices';

const TOKENS = {accessToken: 'access', refreshToken: 'refresh'};

// The library publishes no mock, so its JavaScript runs against this native module.
const entries = new Map();
const nativeModule = {
  setGenericPasswordForOptions: jest.fn(
    async ({service}, username, password) => {
      entries.set(service, {username, password});
      return {service};
    },
  ),
  getGenericPasswordForOptions: jest.fn(
    async ({service}) => entries.get(service) ?? false,
  ),
  resetGenericPasswordForOptions: jest.fn(async ({service}) =>
    entries.delete(service),
  ),
};
NativeModules.RNKeychainManager = nativeModule;

const {createTokenStorage} = require('@/services/native/keychain');

const {crashReporter} = createFakeServices();
const tokenStorage = createTokenStorage(crashReporter);

beforeEach(() => entries.clear());

test('saved tokens are loaded', async () => {
  await tokenStorage.save(TOKENS);

  expect(await tokenStorage.load()).toEqual(TOKENS);
});

test('cleared tokens load as null', async () => {
  await tokenStorage.save(TOKENS);

  await tokenStorage.clear();

  expect(await tokenStorage.load()).toBeNull();
});

test('tokens are bound to the device and need no biometric prompt', async () => {
  await tokenStorage.save(TOKENS);

  expect(
    nativeModule.setGenericPasswordForOptions.mock.lastCall[0],
  ).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('an unreadable entry loads as null and is reported', async () => {
  const error = new Error('Decryption failed');
  nativeModule.getGenericPasswordForOptions.mockRejectedValueOnce(error);

  expect(await tokenStorage.load()).toBeNull();
  expect(crashReporter.reportError).toHaveBeenCalledWith(error);
});

test('a refused write rejects', async () => {
  nativeModule.setGenericPasswordForOptions.mockResolvedValueOnce(false);

  await expect(tokenStorage.save(TOKENS)).rejects.toThrow('did not store');
});
