import AsyncStorage from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';

import type {Services} from '../types';
import {androidDateTimePicker} from './androidDateTimePicker';
import {iosDateTimePicker} from './iosDateTimePicker';
import {createTokenStorage} from './keychain';
import {location} from './location';
import {createLocalNotifications} from './notifications';
import {photoPicker} from './photoPicker';
import {createPushGateway} from './pushGateway';
import {createCrashReporter} from './sentry';
import {shareSheet} from './shareSheet';
import {createNetworkStatus, keepAwake, systemSettings} from './system';

export {DateTimePickerHost} from './iosDateTimePicker';

interface BuildSettings {
  apiBaseUrl: string;
  sentryDsn?: string;
}

export function createNativeServices({
  apiBaseUrl,
  sentryDsn,
}: BuildSettings): Services {
  const crashReporter = createCrashReporter(sentryDsn);
  return {
    apiBaseUrl: apiBaseUrl.replace(/\/+$/, ''),
    crashReporter,
    tokenStorage: createTokenStorage(crashReporter),
    // The default instance, unlike one from createAsyncStorage, is excluded from iCloud backups.
    storage: AsyncStorage,
    push: createPushGateway(AsyncStorage),
    notifications: createLocalNotifications(AsyncStorage),
    location,
    photoPicker,
    dateTimePicker:
      Platform.OS === 'ios' ? iosDateTimePicker : androidDateTimePicker,
    network: createNetworkStatus(),
    shareSheet,
    keepAwake,
    systemSettings,
  };
}
