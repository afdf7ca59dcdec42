import { configureStore } from '@reduxjs/toolkit';
import { WebSocket } from 'ws';
import { createServices } from '../../src/services';
import { accountSlice, signedIn, signedOut } from '../../src/store/account';
import { api } from '../../src/store/api/api';
import { chatsSlice } from '../../src/store/chats';
import { offlineCacheReducers } from '../../src/store/offlineCache';
import { wireChat } from '../../src/store/wiring/chat';

/** Every socket that the app has open, so that a test can cut it. */
export const wires = new Set();

globalThis.WebSocket = class extends WebSocket {
  constructor(url) {
    super(url);
    wires.add(this);
    this.on('close', () => wires.delete(this));
  }
};

/**
 * The app's services and chat state with no screens, in Node. A phone given another's `disk` is that
 * phone after a restart. A kept file carries its text in `contents`.
 */
export function startPhone(apiUrl, disk = new Map()) {
  const discarded = [];
  const device = {
    storage: {
      getItem: async key => disk.get(key),
      setItem: async (key, value) => disk.set(key, value),
    },
    keychain: {
      read: async () => disk.get('secret'),
      write: async secret => disk.set('secret', secret),
      clear: async () => disk.delete('secret'),
    },
    files: {
      reopen: async file => file,
      discard: async file => discarded.push(file.name),
      async toForm({ contents, name }) {
        const form = new FormData();
        form.append('file', new Blob([contents]), name);
        return form;
      },
    },
  };
  const services = createServices({ device, apiUrl });
  const store = configureStore({
    reducer: {
      account: accountSlice.reducer,
      api: api.reducer,
      chats: chatsSlice.reducer,
      ...offlineCacheReducers,
    },
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: services },
        serializableCheck: false,
        immutableCheck: false,
      }).concat(api.middleware),
  });
  wireChat(store, services);

  return {
    ...services,
    store,
    disk,
    discarded,

    /** Leaves the socket closed, as on a phone that is offline. */
    async signIn({ id, accessToken, refreshToken }) {
      await device.keychain.write(JSON.stringify({ accessToken, refreshToken }));
      await services.session.restore();
      store.dispatch(signedIn({ id }));
    },

    signOut(how) {
      services.socket.close();
      store.dispatch(signedOut(how));
    },

    stop() {
      services.socket.close();
      store.dispatch(api.util.resetApiState());
    },
  };
}
