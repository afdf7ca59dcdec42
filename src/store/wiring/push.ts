import { notificationEndpoints } from '@sikka/contract/notifications';
import { Platform } from 'react-native';
import { selectUser } from '../account';
import { watch, type Wire } from './wire';

/** Gives the server this phone's push token while someone is signed in. It is dropped with the session. */
export const wirePush: Wire = (store, { push, http, device, socket }) => {
  if (!push) return [];

  const register = async () => {
    const token = await push.register();
    await http.call(notificationEndpoints.registerDevice, { token, platform: Platform.OS });
  };

  return [
    watch(
      store,
      state => !!selectUser(state),
      isSignedIn => isSignedIn && device.tray.requestPermission(),
    ),
    // A failure is retried at the next start or reconnection.
    socket.onReadyChange(ready => ready && register().catch(() => {})),
  ];
};
