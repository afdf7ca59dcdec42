import type { Device } from '../../../src/device/types';

export const openInMaps: Device['openInMaps'] = async ({ lat, lng }) => {
  open(`https://www.google.com/maps/search/?api=1&query=${lat},${lng}`, '_blank', 'noopener');
};
