import * as Keychain from 'react-native-keychain';

import type {CrashReporter, TokenStorage} from '../types';

const SERVICE = 'app.cueline.session';

export function createTokenStorage(crashReporter: CrashReporter): TokenStorage {
  return {
    async load() {
      try {
        const credentials = await Keychain.getGenericPassword({
          service: SERVICE,
        });
        return credentials ? JSON.parse(credentials.password) : null;
      } catch (error) {
        // Android can lose the key that decrypts the entry. Signing in again overwrites it.
        crashReporter.reportError(error);
        return null;
      }
    },
    async save({accessToken, refreshToken}) {
      const result = await Keychain.setGenericPassword(
        'session',
        JSON.stringify({accessToken, refreshToken}),
        {
          service: SERVICE,
          // iOS: readable while the phone is locked, and never restored to another device.
          accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
          // Android: encrypted with a keystore key that needs no biometric prompt.
          storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
        },
      );
      if (!result) {
        throw new Error(`The keychain did not store service ${SERVICE}`);
      }
    },
    async clear() {
      await Keychain.resetGenericPassword({service: SERVICE});
    },
  };
}
