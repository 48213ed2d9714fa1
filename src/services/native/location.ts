import {PermissionsAndroid, Platform} from 'react-native';
import Geolocation, {type GeoPosition} from 'react-native-geolocation-service';

import type {LocationProvider} from '../types';

const TIMEOUT_MS = 10_000;
const MAXIMUM_AGE_MS = 5 * 60_000;

async function requestPermission(): Promise<
  'granted' | 'denied' | 'unavailable'
> {
  if (Platform.OS === 'ios') {
    const result = await Geolocation.requestAuthorization('whenInUse');
    if (result === 'granted') {
      return 'granted';
    }
    return result === 'disabled' ? 'unavailable' : 'denied';
  }
  // Android 12 and later let the player grant only the approximate location, which is enough.
  const results = await PermissionsAndroid.requestMultiple([
    PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION,
    PermissionsAndroid.PERMISSIONS.ACCESS_FINE_LOCATION,
  ]);
  return Object.values(results).includes('granted') ? 'granted' : 'denied';
}

function getPosition(): Promise<GeoPosition> {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(resolve, reject, {
      accuracy: {android: 'balanced', ios: 'hundredMeters'},
      maximumAge: MAXIMUM_AGE_MS,
      timeout: TIMEOUT_MS,
    });
  });
}

export const location: LocationProvider = {
  async getCurrentLocation() {
    try {
      const permission = await requestPermission();
      if (permission !== 'granted') {
        return {status: permission};
      }
      const {latitude, longitude} = (await getPosition()).coords;
      return {status: 'located', coordinates: {latitude, longitude}};
    } catch {
      return {status: 'unavailable'};
    }
  },
};
