import { createModule } from './createModule';
import { enqueueMicrotask } from './eventLoop';
import { WINDOW } from './fabric';
import { reportError, sendToHost } from './sendToHost';

let lastRequestId = 0;

const sendRequestByPlatform = {
  android(method, url, id, headerEntries, data) {
    const headers = Object.fromEntries(headerEntries);
    sendToHost({ type: 'request', id, method, url, headers, body: data.string });
  },
  ios({ method, url, headers, data }, onCreated) {
    const id = ++lastRequestId;
    onCreated(id);
    sendToHost({ type: 'request', id, method, url, headers, body: data.string });
  },
};

/** Stand-ins for React Native's own native modules. */
export const createCoreModules = ({ platform, initialUrl = null }) => ({
  [platform === 'android' ? 'AccessibilityInfo' : 'AccessibilityManager']: createModule(),
  [platform === 'android' ? 'IntentAndroid' : 'LinkingManager']: createModule(
    {},
    { getInitialURL: async () => initialUrl },
  ),
  Appearance: createModule({}, { getColorScheme: () => 'light' }),
  AppState: createModule({ initialAppState: 'active' }),
  DeviceInfo: createModule({ Dimensions: { window: WINDOW, screen: WINDOW } }),
  ExceptionsManager: createModule({}, { reportException: ({ message }) => reportError(message) }),
  I18nManager: createModule({ isRTL: false, doLeftAndRightSwapInRTL: true }),
  ImageLoader: createModule({}, { prefetchImage: async () => true }),
  KeyboardObserver: createModule(),
  NativeAnimatedModule: createModule(),
  NativeAnimatedTurboModule: createModule(),
  NativeIdleCallbacksCxx: {
    requestIdleCallback: callback =>
      requestAnimationFrame(() => callback({ timeRemaining: () => 50 })),
    cancelIdleCallback: cancelAnimationFrame,
  },
  NativeMicrotasksCxx: { queueMicrotask: enqueueMicrotask },
  NativeReactNativeFeatureFlagsCxx: createModule(),
  Networking: createModule({}, { sendRequest: sendRequestByPlatform[platform] }),
  PlatformConstants: createModule({
    reactNativeVersion: { major: 0, minor: 81, patch: 6 },
    ...(platform === 'android' ? { Version: 36 } : { osVersion: '26.0', interfaceIdiom: 'phone' }),
  }),
  SourceCode: createModule({ scriptURL: 'file:///main.jsbundle' }),
  StatusBarManager: createModule({ HEIGHT: 24, DEFAULT_BACKGROUND_COLOR: 0 }),
  WebSocketModule: createModule(
    {},
    {
      connect: (url, _protocols, _options, id) => sendToHost({ type: 'socketConnect', id, url }),
      send: (data, id) => sendToHost({ type: 'socketSend', id, data }),
      close: (_code, _reason, id) => sendToHost({ type: 'socketClose', id }),
    },
  ),
});
