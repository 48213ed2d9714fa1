import {useEffect, useEffectEvent} from 'react';
import {AppState} from 'react-native';

/** Calls `effect` each time the app returns to the foreground. */
export function useForegroundEffect(effect: () => void): void {
  const runEffect = useEffectEvent(effect);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        runEffect();
      }
    });
    return () => subscription.remove();
  }, []);
}
