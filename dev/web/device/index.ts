import { Fragment } from 'react';
import { createPortableParts } from '../../../src/device/portable';
import type { Device } from '../../../src/device/types';
import { BarcodeScanner } from './BarcodeScanner';
import { DirectionalView } from './DirectionalView';
import { fileStore } from './fileStore';
import { KeyboardFrame } from './KeyboardFrame';
import { keychain } from './keychain';
import { locale } from './locale';
import { locate } from './locate';
import { PinMap } from './map/PinMap';
import { openInMaps } from './openInMaps';
import { pickers } from './pickers';
import { share } from './share';
import { shrink } from './shrink';
import { SortableList } from './SortableList';
import { tray } from './tray';
import { VideoPlayer } from './VideoPlayer';
import { ZoomGallery } from './ZoomGallery';

export const createBrowserDevice = (apiUrl: string): Device => ({
  ...createPortableParts(apiUrl),
  keychain,
  locale,
  files: { ...pickers, ...fileStore, shrink },
  tray,
  locate,
  // A computer has nothing to vibrate.
  haptic: () => {},
  share,
  openInMaps,
  DirectionalView,
  KeyboardProvider: Fragment,
  KeyboardFrame,
  BarcodeScanner,
  PinMap,
  VideoPlayer,
  ZoomGallery,
  SortableList,
});
