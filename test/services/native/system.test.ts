import NetInfo from '@react-native-community/netinfo';
import NativeKeepAwake from '@sayem314/react-native-keep-awake/NativeKCKeepAwake';
import {Appearance} from 'react-native';

import {
  createNetworkStatus,
  keepAwake,
  systemSettings,
} from '@/services/native/system';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@sayem314/react-native-keep-awake/NativeKCKeepAwake', () => ({
  __esModule: true,
  default: {activate: jest.fn(), deactivate: jest.fn()},
}));

test.each([
  [true, true],
  [null, true],
  [false, false],
])(
  'isConnected %s is reported as isOnline %s',
  (isConnected, expectedIsOnline) => {
    const listener = jest.fn();
    createNetworkStatus().subscribe(listener);

    NetInfo.addEventListener.mock.lastCall[0]({isConnected});

    expect(listener).toHaveBeenCalledWith(expectedIsOnline);
  },
);

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])('the theme %s sets the appearance %s', (colorScheme, expectedAppearance) => {
  jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  systemSettings.setColorScheme(colorScheme);

  expect(Appearance.setColorScheme).toHaveBeenCalledWith(expectedAppearance);
});

test.each(['activate', 'deactivate'])(
  'keepAwake.%s calls the native module',
  methodName => {
    keepAwake[methodName]();

    expect(NativeKeepAwake[methodName]).toHaveBeenCalledTimes(1);
  },
);
