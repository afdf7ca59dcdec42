import { notificationEndpoints } from '@sikka/contract/notifications';
import { Platform } from 'react-native';
import { selectUser } from '../account';
import { selectOnline } from '../online';
import { pushTokenChanged } from '../pushToken';
import { watch, type Wire } from './wire';

/** Gives the server this phone's push token while someone is signed in, and takes it back after. */
export const wirePush: Wire = (store, { push, http, device, socket }) => {
  if (!push) return [];
  let queue = Promise.resolve();

  const register = async () => {
    const token = await push.register();
    store.dispatch(pushTokenChanged(token));
    await http.call(notificationEndpoints.registerDevice, { token, platform: Platform.OS });
  };

  // The server drops a token with its sign-in, but never hears of a sign-out made offline.
  async function takeBack() {
    const { token } = store.getState().pushToken;
    if (!token) return;
    await http.call(notificationEndpoints.forgetDevice, { token });
    store.dispatch(pushTokenChanged(null));
  }

  function sync() {
    // What fails is tried again at the next start or reconnection.
    queue = queue
      .then(() => (selectUser(store.getState()) ? register() : takeBack()))
      .catch(() => {});
  }

  return [
    watch(
      store,
      state => !!selectUser(state),
      isSignedIn => isSignedIn && device.tray.requestPermission(),
    ),
    socket.onReadyChange(ready => ready && sync()),
    watch(
      store,
      state => selectOnline(state) && !selectUser(state),
      isGuest => isGuest && sync(),
    ),
  ];
};
