import type { Device } from '../../../src/device/types';

export const locate: Device['locate'] = () =>
  new Promise(resolve =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      () => resolve(undefined),
      { timeout: 10_000 },
    ),
  );
