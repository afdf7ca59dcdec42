import { AppState } from 'react-native';
import { selectUser } from '../account';
import { api } from '../api/api';
import { selectOnline } from '../online';
import type { State } from '../store';
import { watch, type Wire } from './wire';

const { onOnline, onOffline } = api.internalActions;

const selectConnectedUserId = (state: State) => selectOnline(state) && selectUser(state)?.id;

/** Tracks the network, and keeps the socket open while a user is signed in and online. */
export const wireConnection: Wire = (store, { device, socket }) => {
  // A phone drops sockets in the background, and a returning user should not wait out the back-off.
  const appState = AppState.addEventListener('change', status => {
    const wanted = status === 'active' && selectConnectedUserId(store.getState());
    if (wanted && !socket.isReady()) socket.open();
  });

  return [
    () => appState.remove(),
    device.network.watch(online => {
      if (online !== selectOnline(store.getState()))
        store.dispatch(online ? onOnline() : onOffline());
    }),
    watch(store, selectConnectedUserId, userId => (userId ? socket.open() : socket.close())),
    socket.close,
  ];
};
