import { NativeModules, UIManager } from 'react-native';

const eventEmitter = { addListener() {}, removeListeners() {} };

const createMocks = (...names) => Object.fromEntries(names.map(name => [name, jest.fn()]));

/**
 * The native halves of the libraries, so that their real JavaScript runs. A library reads its
 * module as it loads, so import this file before the adapter.
 */
export const nativeModules = {
  CameraDevices: { ...eventEmitter, getConstants: () => ({ availableCameraDevices: [] }) },
  CameraView: createMocks('requestCameraPermission'),
  Compressor: { ...eventEmitter, ...createMocks('compress') },
  ImagePicker: createMocks('launchCamera', 'launchImageLibrary'),
  KeyboardController: {
    ...eventEmitter,
    getConstants: () => ({}),
    preload() {},
    setInputMode() {},
    setDefaultMode() {},
  },
  NotifeeApiModule: {
    ...eventEmitter,
    ANDROID_API_LEVEL: 36,
    ...createMocks(
      'cancelDisplayedNotifications',
      'displayNotification',
      'getInitialNotification',
      'requestPermission',
    ),
  },
  RNCGeolocation: { ...eventEmitter, ...createMocks('getCurrentPosition') },
  RNDocumentPicker: { ...createMocks('keepLocalCopy', 'pick'), isKnownType: () => ({}) },
  RNHapticFeedback: createMocks('trigger'),
  RNKeychainManager: createMocks(
    'getGenericPasswordForOptions',
    'resetGenericPasswordForOptions',
    'setGenericPasswordForOptions',
  ),
  RNMapsAirModule: {},
  RNShare: { ...createMocks('open'), isBase64File: async () => false, getConstants: () => ({}) },
};

Object.assign(NativeModules, nativeModules);
// On iOS, react-native-maps checks that its Google pod is linked.
UIManager.hasViewManagerConfig.mockReturnValue(true);

beforeEach(() => {
  const members = Object.values(nativeModules).flatMap(Object.values);
  members.filter(jest.isMockFunction).forEach(mock => mock.mockReset());
});

/** react-native-share passes `url` to Android and `urls` to iOS. */
export function getSharedUrl() {
  const [{ url, urls }] = nativeModules.RNShare.open.mock.lastCall;
  return url ?? urls[0];
}

export const createNativeError = code => Object.assign(new Error(code), { code });
