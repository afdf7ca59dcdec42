import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { fromLatLng } from '../portable/coordinates';
import type { Device } from '../types';

const options = {
  // On Android this would mean GPS alone, which fails indoors and with "approximate" permission.
  enableHighAccuracy: Platform.OS === 'ios',
  maximumAge: 60_000,
  // On iOS this includes the time spent reading the permission dialog.
  timeout: 20_000,
};

export const locate: Device['locate'] = () =>
  new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve(fromLatLng(coords)),
      () => resolve(undefined),
      options,
    ),
  );
