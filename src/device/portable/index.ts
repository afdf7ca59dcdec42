import AsyncStorage from '@react-native-async-storage/async-storage';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { Device } from '../types';
import { HorizontalPan } from './HorizontalPan';
import { createNetwork } from './network';
import { SortableList } from './SortableList';
import { ZoomGallery } from './ZoomGallery';

/** The parts whose libraries run both on a phone and in a browser. */
export const createPortableParts = (apiUrl: string) =>
  ({
    storage: AsyncStorage,
    network: createNetwork(apiUrl),
    GestureRoot: GestureHandlerRootView,
    HorizontalPan,
    ZoomGallery,
    SortableList,
  }) satisfies Partial<Device>;
