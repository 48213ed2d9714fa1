import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useState} from 'react';

/**
 * True from when another screen opens above the caller's until it closes. Unlike `useIsFocused`,
 * it starts as false, because a `DiscardGuard` may ask from a screen that is not on top.
 */
export function useIsCovered(): boolean {
  const navigation = useContext(NavigationContext);
  const [isCovered, setIsCovered] = useState(false);

  useEffect(() => {
    const subscriptions = [
      navigation?.addListener('blur', () => setIsCovered(true)),
      navigation?.addListener('focus', () => setIsCovered(false)),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe?.());
  }, [navigation]);

  return isCovered;
}
