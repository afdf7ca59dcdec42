import { accountEndpoints } from '@sikka/contract/accounts';
import { randomUUID } from 'node:crypto';
import { AppState } from 'react-native';
import { WebSocket } from 'ws';
import { createServices } from '../../src/services';
import { createSignal } from '../../src/services/signal';
import { signIn } from '../../src/store/accountActions';
import { api } from '../../src/store/api/api';
import { startStore } from '../../src/store/start';
import { startFaultProxy } from './faultProxy';
import { waitUntilIdle } from './queries';

globalThis.WebSocket ??= WebSocket;

const runningApps = new Set();
afterEach(() => runningApps.forEach(app => app.stop()));

/** A picked file carries its bytes in `contents`. */
const createDevice = (disk, network, language) => ({
  network,
  storage: {
    getItem: async key => disk.get(key) ?? null,
    setItem: async (key, value) => disk.set(key, value),
    removeItem: async key => disk.delete(key),
  },
  keychain: {
    read: async () => disk.get('keychain'),
    write: async secret => disk.set('keychain', secret),
    clear: async () => disk.delete('keychain'),
  },
  locale: { preferredLanguage: () => language, applyDirection: () => 'applied' },
  tray: { show: async () => {}, clear: async () => {}, requestPermission: async () => true },
  files: {
    async keep({ contents, ...file }) {
      const keptId = randomUUID();
      disk.set(keptId, contents);
      return { ...file, keptId };
    },
    reopen: async file => ({ ...file, contents: disk.get(file.keptId) }),
    discard: async file => disk.delete(file.keptId),
    shrink: async file => file,
    async toForm({ contents, name }) {
      const form = new FormData();
      form.append('file', new Blob([contents]), name);
      return form;
    },
  },
});

/** Returns the set of `http`'s calls that are in flight. */
function trackPendingCalls(http) {
  const pendingCalls = new Set();
  const { call } = http;
  http.call = (...request) => {
    pendingCalls.add(request);
    return call(...request).finally(() => pendingCalls.delete(request));
  };
  return pendingCalls;
}

/** The app's whole store and services with no screens, in Node. It stops when the test ends. */
export async function startApp(server, { disk = new Map(), online = true, language = 'en' } = {}) {
  const proxy = await startFaultProxy(server.url);
  if (!online) proxy.setFault('dropRequest');
  const networkChanged = createSignal();
  const network = {
    watch(listener) {
      listener(online);
      return networkChanged.listen(listener);
    },
  };
  const device = createDevice(disk, network, language);
  const services = createServices({ device, apiUrl: proxy.url });
  const pendingCalls = trackPendingCalls(services.http);
  const { store, persistor, stop } = await startStore(services);

  const app = {
    ...services,
    disk,
    pendingCalls,
    dispatch: store.dispatch,
    getState: store.getState,
    setFault: proxy.setFault,
    setAppState: AppState.emitChange,

    setOnline(isOnline) {
      online = isOnline;
      proxy.setFault(isOnline ? undefined : 'dropRequest');
      networkChanged.emit(isOnline);
    },

    async signIn({ email }) {
      await server.guest.call(accountEndpoints.requestCode, { email });
      const [code] = server.mails.findLast(mail => mail.to === email).text.match(/\d{6}/);
      await store.dispatch(signIn({ email, code }));
    },

    /** Returns a new app that starts from what this one has stored. */
    async restart() {
      await persistor.flush();
      const snapshot = new Map(disk);
      app.stop();
      return startApp(server, { disk: snapshot, online, language });
    },

    stop() {
      runningApps.delete(app);
      stop();
      store.dispatch(api.util.resetApiState());
      proxy.stop();
    },
  };
  runningApps.add(app);
  return app;
}

/** Resolves once the requests that follow a sign-in have ended, so that none races the test. */
export async function startSignedInApp(server, user, options) {
  const app = await startApp(server, options);
  await app.signIn(user);
  await waitUntilIdle(app);
  return app;
}
