import { catalogueApi } from '../api/catalogue';
import { selectCachedMakes } from '../offlineCache';
import type { Wire } from './wire';

/** Caches the makes once a user is signed in, so that the sell flow's pickers work offline. */
export const wireCatalogue: Wire = (store, { socket }) => [
  socket.onReadyChange(isReady => {
    if (isReady && !selectCachedMakes(store.getState())) {
      void store.dispatch(catalogueApi.endpoints.makes.initiate(undefined, { subscribe: false }));
    }
  }),
];
