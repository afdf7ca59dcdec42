import type { MediaKind } from '@sikka/contract/media';
import type { Language } from '@sikka/contract/vocabulary';
import type { ComponentType, PropsWithChildren, ReactElement } from 'react';
import type { StyleProp, ViewProps, ViewStyle } from 'react-native';

export type Unsubscribe = () => void;

/** One secret, held where other apps and backups cannot read it. */
export interface Keychain {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Network {
  /** Reports the present state soon after the call, then each change. */
  watch(listener: (online: boolean) => void): Unsubscribe;
}

export interface Locale {
  preferredLanguage(): Language;
  /** Lays the app out for a language. A phone needs a restart when the direction changes. */
  applyDirection(language: Language): 'applied' | 'needsRestart';
  restart(): Promise<void>;
}

export interface LocalFile {
  kind: MediaKind;
  uri: string;
  name: string;
  mimeType: string;
  bytes: number;
  width?: number;
  height?: number;
  durationS?: number;
}

/** A copy that outlives a restart. It is plain data, so it can be saved with the app's state. */
export type KeptFile = Omit<LocalFile, 'uri'> & { keptId: string };

/** A cancelled picker gives nothing. A picker that fails, or an unreadable file, rejects. */
export interface Files {
  pickPhotos(limit: number): Promise<LocalFile[]>;
  takePhoto(): Promise<LocalFile | 'refused' | undefined>;
  pickVideo(): Promise<LocalFile | undefined>;
  pickDocument(): Promise<LocalFile | undefined>;
  /** Any number of photos from the document picker, which keeps their file names. */
  pickPhotoFiles(): Promise<LocalFile[]>;
  /**
   * A photo as an upright JPEG within the long-edge limit, or a video as an H.264 MP4.
   * The input is deleted, unless it is a kept file.
   */
  shrink(file: LocalFile, onProgress?: (fraction: number) => void): Promise<LocalFile>;
  /** A multipart form with the file as its part named `file`. */
  toForm(file: LocalFile): Promise<FormData>;
  /** Moves the file, so `file.uri` is no longer valid. */
  keep(file: LocalFile): Promise<KeptFile>;
  reopen(file: KeptFile): Promise<LocalFile>;
  discard(file: KeptFile): Promise<void>;
  /** Downloads a file and offers to open or save it. */
  save(download: { url: string; name: string; headers?: Record<string, string> }): Promise<void>;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface DisplayedNotification {
  /** Showing an id again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  /** The `sikka://` link that a tap opens. */
  link: string;
}

export interface NotificationTray {
  requestPermission(): Promise<boolean>;
  show(notification: DisplayedNotification): Promise<void>;
  clear(): Promise<void>;
  /** Reports each tap's link, the one that started the app included. */
  onOpen(listener: (link: string) => void): Unsubscribe;
}

/** A push vendor's side of the app. Sikka ships with none. */
export interface PushService {
  register(): Promise<string>;
  onOpen(listener: (link: string) => void): Unsubscribe;
}

export interface BarcodeScannerProps {
  onRead(text: string): void;
  onUnavailable(reason: 'refused' | 'noCamera'): void;
  style?: StyleProp<ViewStyle>;
}

export interface PinMapProps {
  /** The map moves when this changes. */
  center: Coordinates;
  pin?: Coordinates;
  /** Given, a tap on the map moves the pin. */
  onPin?(place: Coordinates): void;
  label: string;
  dark: boolean;
  style?: StyleProp<ViewStyle>;
}

export interface VideoPlayerProps {
  uri: string;
  label: string;
  onError(): void;
  style?: StyleProp<ViewStyle>;
}

/** Fills its parent. Photos swipe and zoom. */
export interface ZoomGalleryProps {
  uris: string[];
  initialIndex: number;
  onIndexChange(index: number): void;
  onClose(): void;
}

/** A scrolling list whose rows are dragged into order. */
export interface SortableListProps<Item> {
  items: Item[];
  keyOf(item: Item): string;
  renderRow(item: Item, index: number, startDrag: () => void): ReactElement;
  onMove(from: number, to: number): void;
  header?: ReactElement;
  footer?: ReactElement;
  contentStyle?: StyleProp<ViewStyle>;
}

/** Tracks a horizontal drag on its child view. A scroll view around it does not scroll meanwhile. */
export interface HorizontalPanProps {
  onStart(windowX: number): void;
  onMove(windowX: number): void;
  /** Also called when the system cancels the drag. */
  onEnd(): void;
  children: ReactElement;
}

export interface DirectionalViewProps extends ViewProps {
  direction: 'ltr' | 'rtl';
}

/** All that the app needs from the thing it runs on. An entry point builds one and hands it in. */
export interface Device {
  keychain: Keychain;
  storage: KeyValueStorage;
  network: Network;
  locale: Locale;
  files: Files;
  tray: NotificationTray;
  /** Asks for permission if need be. Gives nothing when refused or when there is no fix. */
  locate(): Promise<Coordinates | undefined>;
  haptic(feel: 'select' | 'success' | 'warning'): void;
  share(content: { title: string; url: string }): Promise<void>;
  /** Shows a labelled pin in the phone's own maps app. Rejects if there is none. */
  openInMaps(place: Coordinates, label: string): Promise<void>;
  /** Wraps the app, so that gestures reach the gallery and the sortable list. */
  GestureRoot: ComponentType<PropsWithChildren>;
  HorizontalPan: ComponentType<HorizontalPanProps>;
  /** Wraps the app, and tracks the keyboard for every `KeyboardFrame`. */
  KeyboardProvider: ComponentType<Required<PropsWithChildren>>;
  /** Fits its children above the keyboard, which also covers the bottom safe-area inset. */
  KeyboardFrame: ComponentType<PropsWithChildren>;
  DirectionalView: ComponentType<DirectionalViewProps>;
  BarcodeScanner: ComponentType<BarcodeScannerProps>;
  PinMap: ComponentType<PinMapProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  ZoomGallery: ComponentType<ZoomGalleryProps>;
  SortableList: <Item>(props: SortableListProps<Item>) => ReactElement;
}
