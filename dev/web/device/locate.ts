import { fromLatLng } from '../../../src/device/portable/coordinates';
import type { Device } from '../../../src/device/types';

export const locate: Device['locate'] = () =>
  new Promise(resolve =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve(fromLatLng(coords)),
      () => resolve(undefined),
      { timeout: 10_000 },
    ),
  );
