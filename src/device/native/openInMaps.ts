import { Linking, Platform } from 'react-native';
import type { Device } from '../types';

export const openInMaps: Device['openInMaps'] = async ({ lat, lng }, label) => {
  const position = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  const name = encodeURIComponent(label);
  await Linking.openURL(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?ll=${position}&q=${name}`
      : `geo:${position}?q=${position}(${name})`,
  );
};
