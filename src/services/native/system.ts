import NetInfo from '@react-native-community/netinfo';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {Appearance, Linking} from 'react-native';

import type {KeepAwake, NetworkStatus, SystemSettings} from '../types';

export function createNetworkStatus(): NetworkStatus {
  // The default reachability test polls a Google address on iOS. A failed API request says as much.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    subscribe: listener =>
      NetInfo.addEventListener(({isConnected}) =>
        listener(isConnected !== false),
      ),
  };
}

export const keepAwake: KeepAwake = {
  activate: activateKeepAwake,
  deactivate: deactivateKeepAwake,
};

export const systemSettings: SystemSettings = {
  openAppSettings: () => Linking.openSettings(),
  setColorScheme: colorScheme =>
    Appearance.setColorScheme(
      colorScheme === 'system' ? 'unspecified' : colorScheme,
    ),
};
