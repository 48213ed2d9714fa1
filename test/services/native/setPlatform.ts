import {Platform} from 'react-native';

/** Jest loads React Native as iOS. This changes what `Platform` reports. */
export function setPlatform(name: 'android' | 'ios', version = 35) {
  jest.replaceProperty(Platform, 'OS', name);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}
