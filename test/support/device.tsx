import { randomUUID } from 'node:crypto';
import { Fragment } from 'react';
import { FlatList, Image, View } from 'react-native';
import { DirectionalView } from '../../src/device/native/DirectionalView';
import { openInMaps } from '../../src/device/native/openInMaps';
import type { Device, Files, KeyValueStorage, LocalFile } from '../../src/device/types';

const nothing = async () => undefined;
const ignore = () => {};

function createStorage(): KeyValueStorage {
  const items = new Map<string, string>();
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => {
      items.set(key, value);
    },
    removeItem: async key => {
      items.delete(key);
    },
  };
}

/** Every picker is cancelled. A test that replaces one gives its files `data:` addresses. */
function createFiles(): Files {
  const kept = new Map<string, LocalFile>();
  return {
    pickPhotos: async () => [],
    pickPhotoFiles: async () => [],
    takePhoto: nothing,
    pickVideo: nothing,
    pickDocument: nothing,
    shrink: async file => file,
    async toForm({ uri, name, mimeType }) {
      const contents = Buffer.from(uri.slice(uri.indexOf(',') + 1), 'base64');
      const form = new FormData();
      form.append('file', new Blob([contents], { type: mimeType }), name);
      return form;
    },
    async keep(file) {
      const keptId = randomUUID();
      kept.set(keptId, file);
      return { ...file, keptId };
    },
    reopen: async ({ keptId, name }) =>
      kept.get(keptId) ?? Promise.reject(new Error(`${name} is not kept`)),
    discard: async ({ keptId }) => {
      kept.delete(keptId);
    },
    save: nothing,
  };
}

/**
 * An English phone, online, that holds everything in memory. `parts` replace its own.
 * The scanner and the map keep their handlers, so `fireEvent(map, 'pin', place)` drives them.
 */
export function createTestDevice(parts: Partial<Device> = {}): Device {
  const secrets = createStorage();
  return {
    keychain: {
      read: () => secrets.getItem('secret'),
      write: secret => secrets.setItem('secret', secret),
      clear: () => secrets.removeItem('secret'),
    },
    storage: createStorage(),
    network: {
      watch(listener) {
        listener(true);
        return ignore;
      },
    },
    locale: { preferredLanguage: () => 'en', applyDirection: () => 'applied', restart: nothing },
    files: createFiles(),
    tray: {
      requestPermission: async () => true,
      show: nothing,
      clear: nothing,
      onOpen: () => ignore,
    },
    locate: nothing,
    haptic: ignore,
    share: nothing,
    openInMaps,
    DirectionalView,
    GestureRoot: Fragment,
    HorizontalPan: ({ children }) => children,
    KeyboardProvider: Fragment,
    KeyboardFrame: View,
    BarcodeScanner: props => <View testID="barcode-scanner" {...props} />,
    PinMap: ({ label, ...props }) => <View accessibilityLabel={label} {...props} />,
    VideoPlayer: ({ label, ...props }) => <View accessibilityLabel={label} {...props} />,
    ZoomGallery: ({ uris, initialIndex }) => (
      <Image testID="zoom-gallery" source={{ uri: uris[initialIndex] }} />
    ),
    SortableList: ({ items, keyOf, renderRow, header, footer }) => (
      <FlatList
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => renderRow(item, index, ignore)}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
      />
    ),
    ...parts,
  };
}
