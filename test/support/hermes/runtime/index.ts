// Runs inside the VM before the bundle, in place of React Native's native side.
// Hermes 0.12 has no classes or block scope, and esbuild cannot lower them, so use neither here.
import './polyfills';
import { name as appName } from '../../../../app.json';
import { createCoreModules } from './coreModules';
import { advanceFrame, runDueTimers, runTask, setClock } from './eventLoop';
import { listNodes } from './fabric';
import { createLibraryModules } from './libraryModules';
import { reportError } from './sendToHost';
import { changeText, findTagByLabel, tapView } from './userInput';

const WARNING_LOG_LEVEL = 2;

function launchApp(options) {
  setClock(options.startTime);
  const modules = { ...createCoreModules(options), ...createLibraryModules(options) };
  Object.assign(globalThis, {
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => ({}),
    nativeModuleProxy: modules,
    __turboModuleProxy: name => modules[name],
    __nativeComponentRegistry__hasComponent: () => true,
    nativeLoggingHook(message, level) {
      if (level >= WARNING_LOG_LEVEL) reportError(message);
    },
  });
  globalThis.HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, error) => reportError(error),
  });
  globalThis.evaluateBundle();
  globalThis.RN$AppRegistry.runApplication(appName, { rootTag: 1, initialProps: {}, fabric: true });
}

const commands = {
  launchApp,
  advanceFrame,
  tapView,
  changeText,
  emitEvent: (name, payload) => globalThis.__rctDeviceEventEmitter.emit(name, payload),
};

globalThis.runCommand = (name, ...args) => {
  runTask(() => commands[name](...args));
  runDueTimers();
};

// Queries are not recorded, so a replay's CPU time does not include them.
globalThis.findTagByLabel = findTagByLabel;
globalThis.readText = () =>
  listNodes()
    .flatMap(({ props }) => props.text ?? [])
    .join('\n');
