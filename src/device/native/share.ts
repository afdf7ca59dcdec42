import Share from 'react-native-share';
import type { Device } from '../types';

export const share: Device['share'] = async ({ title, url }) => {
  await Share.open({ title, subject: title, message: title, url, failOnCancel: false });
};
