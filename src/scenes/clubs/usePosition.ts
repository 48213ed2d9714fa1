import {useCallback, useEffect, useState} from 'react';

import {useServices, type LocationResult} from '@/services';
import {useForegroundEffect} from '@/utils/useForegroundEffect';

/** Locates the player on opening, and again on returning from the system settings. */
export function usePosition() {
  const {location, systemSettings} = useServices();
  const [result, setResult] = useState<LocationResult>();
  const [isAwaitingSettings, setIsAwaitingSettings] = useState(false);

  const locate = useCallback(async () => {
    setResult(undefined);
    setResult(await location.getCurrentLocation());
  }, [location]);

  useEffect(() => {
    locate();
  }, [locate]);

  // Android's permission dialog also causes a foreground event, which must not ask again.
  useForegroundEffect(() => {
    if (isAwaitingSettings) {
      setIsAwaitingSettings(false);
      locate();
    }
  });

  function openSettings() {
    setIsAwaitingSettings(true);
    systemSettings.openAppSettings();
  }

  return {result, locate, openSettings};
}

export type Position = ReturnType<typeof usePosition>;
