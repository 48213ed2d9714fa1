import {Dimensions} from 'react-native';

import {getDeviceState, subscribeToDeviceState} from './deviceState';

function applyFontScale() {
  Dimensions.get('window').fontScale = getDeviceState().fontScale;
}

/** Reports the simulated phone's `fontScale` through `Dimensions`, where react-native-web always reports 1. */
export function simulateFontScale(): void {
  applyFontScale();
  // Registered before the app's listeners, which receive the same object.
  Dimensions.addEventListener('change', applyFontScale);
  subscribeToDeviceState(() => {
    if (Dimensions.get('window').fontScale !== getDeviceState().fontScale) {
      window.visualViewport?.dispatchEvent(new Event('resize'));
    }
  });
}
