import {useEffect} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Sends Android's back button to `onBack` instead of leaving the app. */
export function useStepBack(onBack: (() => void) | null): void {
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onBack]);
}
