import { AppState } from 'react-native';
import { deletionPending } from '../account';
import { api } from '../api/api';
import { selectOnline, selectOnlineUserId } from '../online';
import { watch, type Wire } from './wire';

const { onOnline, onOffline, onFocus, onFocusLost } = api.internalActions;

/**
 * Reports reconnections and returns to the foreground to RTK Query, which refetches on both, and
 * keeps the socket open while a user is signed in and online.
 */
export const wireConnection: Wire = (store, { device, session, socket }) => {
  let wasSocketDropped = false;

  const appState = AppState.addEventListener('change', status => {
    if (status === 'background') store.dispatch(onFocusLost());
    if (status !== 'active') return;
    if (!store.getState().api.config.focused) store.dispatch(onFocus());
    session.retrySignOuts();
    // A phone drops sockets in the background, and a returning user should not wait out the back-off.
    if (selectOnlineUserId(store.getState()) && !socket.isReady()) socket.open();
  });

  return [
    () => appState.remove(),
    device.network.watch(online => {
      if (online !== selectOnline(store.getState()))
        store.dispatch(online ? onOnline() : onOffline());
    }),
    // The network stays up during a server outage, so only the socket reports its end.
    socket.onReadyChange(isReady => {
      if (isReady && wasSocketDropped) store.dispatch(onOnline());
      wasSocketDropped = !isReady && !!selectOnlineUserId(store.getState());
      // An accepted socket proves that the account still exists.
      if (isReady) store.dispatch(deletionPending(false));
    }),
    watch(store, selectOnline, online => online && session.retrySignOuts()),
    watch(store, selectOnlineUserId, userId => (userId ? socket.open() : socket.close())),
    socket.close,
  ];
};
