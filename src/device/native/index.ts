// Installs the complete URL class, without which expo-file-system cannot join paths.
import 'expo';
import { createElement } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { createPortableParts } from '../portable';
import { SortableList } from '../portable/SortableList';
import { ZoomGallery } from '../portable/ZoomGallery';
import type { Device, SortableListProps } from '../types';
import { BarcodeScanner } from './BarcodeScanner';
import { DirectionalView } from './DirectionalView';
import { fileStore } from './fileStore';
import { haptic } from './haptic';
import { KeyboardFrame } from './KeyboardFrame';
import { keychain } from './keychain';
import { locale } from './locale';
import { locate } from './locate';
import { mediaPickers } from './mediaPickers';
import { openInMaps } from './openInMaps';
import { pickDocument, pickPhotoFiles } from './pickDocument';
import { PinMap } from './PinMap';
import { share } from './share';
import { shrink } from './shrink';
import { createTray } from './tray';
import { VideoPlayer } from './VideoPlayer';

export const createNativeDevice = (apiUrl: string): Device => ({
  ...createPortableParts(apiUrl),
  keychain,
  locale,
  files: { ...mediaPickers, pickDocument, pickPhotoFiles, shrink, ...fileStore },
  tray: createTray(),
  locate,
  haptic,
  share,
  openInMaps,
  DirectionalView,
  KeyboardProvider,
  KeyboardFrame,
  // Metro inlines imports, so these wrappers keep each component's library out of start-up.
  BarcodeScanner: props => createElement(BarcodeScanner, props),
  SortableList: <Item>(props: SortableListProps<Item>) => createElement(SortableList<Item>, props),
  ZoomGallery: props => createElement(ZoomGallery, props),
  PinMap: props => createElement(PinMap, props),
  VideoPlayer: props => createElement(VideoPlayer, props),
});
