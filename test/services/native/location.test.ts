import {PermissionsAndroid} from 'react-native';
import Geolocation from 'react-native-geolocation-service';

import {location} from '@/services/native/location';

import {setPlatform} from './setPlatform';

jest.mock('react-native-geolocation-service', () => ({
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const COORDINATES = {latitude: 53.8, longitude: -1.55};

beforeEach(() => {
  setPlatform('ios');
  Geolocation.requestAuthorization.mockResolvedValue('granted');
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({coords: {...COORDINATES, accuracy: 50}}),
  );
});

test('a position yields its coordinates', async () => {
  expect(await location.getCurrentLocation()).toEqual({
    status: 'located',
    coordinates: COORDINATES,
  });
});

test.each([
  ['denied', 'denied'],
  ['restricted', 'denied'],
  ['disabled', 'unavailable'],
])('the iOS authorization %s yields %s', async (authorization, status) => {
  Geolocation.requestAuthorization.mockResolvedValue(authorization);

  expect(await location.getCurrentLocation()).toEqual({status});
});

test.each([
  ['granted', 'located'],
  ['never_ask_again', 'denied'],
])('approximate location %s on Android yields %s', async (result, status) => {
  setPlatform('android');
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
    'android.permission.ACCESS_COARSE_LOCATION': result,
    'android.permission.ACCESS_FINE_LOCATION': 'denied',
  });

  expect(await location.getCurrentLocation()).toMatchObject({status});
});

test('a timeout yields unavailable', async () => {
  Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({code: 3}),
  );

  expect(await location.getCurrentLocation()).toEqual({status: 'unavailable'});
});
