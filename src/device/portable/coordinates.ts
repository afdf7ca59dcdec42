import type { Coordinates } from '../types';

/** A place as maps and geolocation spell it. */
interface LatLng {
  latitude: number;
  longitude: number;
}

export const toLatLng = ({ lat, lng }: Coordinates): LatLng => ({ latitude: lat, longitude: lng });

export const fromLatLng = ({ latitude, longitude }: LatLng): Coordinates => ({
  lat: latitude,
  lng: longitude,
});
