import AsyncStorage from '@react-native-async-storage/async-storage';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { Device } from '../types';
import { HorizontalPan } from './HorizontalPan';
import { createNetwork } from './network';

/** The parts whose libraries run both on a phone and in a browser. */
export const createPortableParts = (apiUrl: string) =>
  ({
    storage: AsyncStorage,
    network: createNetwork(apiUrl),
    GestureRoot: GestureHandlerRootView,
    HorizontalPan,
  }) satisfies Partial<Device>;
