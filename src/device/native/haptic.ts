import { trigger } from 'react-native-haptic-feedback';
import type { Device } from '../types';

const effects = {
  select: 'selection',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export const haptic: Device['haptic'] = feel => trigger(effects[feel]);
