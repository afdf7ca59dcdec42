import { createModule } from './createModule';

function createAsyncStorage(entries) {
  const values = new Map(Object.entries(entries));
  globalThis.readStorage = () =>
    JSON.stringify([...values].map(([name, value]) => ({ name, value })));
  return {
    getAllKeys: callback => callback(null, [...values.keys()]),
    multiGet(keys, callback) {
      const pairs = keys.map(key => [key, values.get(key) ?? null]);
      callback(null, pairs);
    },
    multiSet(pairs, callback) {
      pairs.forEach(([key, value]) => values.set(key, value));
      callback();
    },
    multiRemove(keys, callback) {
      keys.forEach(key => values.delete(key));
      callback();
    },
  };
}

/** Stand-ins for the libraries' native modules. */
export function createLibraryModules({ signInEntries = [] }) {
  const { 'sikka.keychain': password, ...storedEntries } = Object.fromEntries(
    signInEntries.map(({ name, value }) => [name, value]),
  );
  return {
    CameraDevices: createModule({ availableCameraDevices: [] }),
    CameraView: createModule(),
    Compressor: createModule(),
    KeyboardController: createModule({}, { viewPositionInWindow: async () => ({ x: 0, y: 0 }) }),
    NativeUnimoduleProxy: { exportedMethods: {} },
    NotifeeApiModule: createModule(
      { ANDROID_API_LEVEL: 36 },
      { getInitialNotification: async () => null },
    ),
    ReanimatedModule: createModule(),
    RNCAsyncStorage: createAsyncStorage(storedEntries),
    RNCGeolocation: createModule(),
    RNCNetInfo: createModule(
      {},
      { getCurrentState: async () => ({ type: 'wifi', isConnected: true }) },
    ),
    RNDocumentPicker: createModule(),
    RNGestureHandlerModule: createModule(),
    RNHapticFeedback: createModule(),
    RNKeychainManager: createModule(
      {},
      { getGenericPasswordForOptions: async () => (password ? { password } : false) },
    ),
    RNMapsAirModule: createModule(),
    RNShare: createModule(),
    RNSModule: createModule(),
  };
}

/** Reanimated reads a shared value with a worklet. None runs here, so the value never changes. */
const readInitialSharedValue = worklet => worklet.__closure.args[0]?.__init?.__closure.initial;

// These libraries install globals through JSI instead.
Object.assign(globalThis, {
  __reanimatedModuleProxy: createModule({}, { executeOnUIRuntimeSync: readInitialSharedValue }),
  __workletsModuleProxy: { makeShareableClone: value => value },
  expo: {
    EventEmitter: function () {},
    NativeModule: function () {},
    SharedObject: function () {},
    SharedRef: function () {},
    modules: {
      ExpoAsset: {},
      ExpoImageManipulator: {},
      ExponentConstants: {},
      FileSystem: { FileSystemDirectory: function () {}, FileSystemFile: function () {} },
    },
  },
});
