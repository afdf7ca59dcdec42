import { persistStore, type Persistor } from 'redux-persist';
import type { Services } from '../services';
import { searchApi } from './api/search';
import { migrateOfflineCache } from './migrateOfflineCache';
import { restoreSignIn, type KeychainPrompt } from './restoreSignIn';
import { createStore, type Store } from './store';
import { wireAccount } from './wiring/account';
import { wireAdEdits } from './wiring/adEdits';
import { wireCatalogue } from './wiring/catalogue';
import { wireChat } from './wiring/chat';
import { wireConnection } from './wiring/connection';
import { wireFavourites } from './wiring/favourites';
import { wireHistory } from './wiring/history';
import { wireInbox } from './wiring/inbox';
import { wirePush } from './wiring/push';
import { wireStockPhotos } from './wiring/stockPhotos';
import { wireUploads } from './wiring/uploads';

const wires = [
  // First, so that the others start in the right language.
  wireAccount,
  wireChat,
  wireConnection,
  wireUploads,
  wireAdEdits,
  wireStockPhotos,
  wireCatalogue,
  wireFavourites,
  wireHistory,
  wireInbox,
  wirePush,
];

/** Requests Home's first page, so that the round trip overlaps the first render. */
function prefetchNewestCars(store: Store) {
  void store.dispatch(
    searchApi.endpoints.results.initiate(
      { kind: 'car', filters: {}, sort: 'newest' },
      { subscribe: false },
    ),
  );
}

/** Reads back what was saved, then joins the store to the services. */
export async function startStore(services: Services, onKeychainError: KeychainPrompt) {
  const store = createStore(services);
  const persistor = await new Promise<Persistor>(resolve => {
    const rehydrating = persistStore(store, null, () => resolve(rehydrating));
    // Otherwise each slice is serialised and written back as soon as it has been read.
    rehydrating.pause();
  });
  persistor.persist();
  await store.dispatch(migrateOfflineCache());
  await restoreSignIn(store, services, onKeychainError);
  prefetchNewestCars(store);
  const unsubscribes = wires.flatMap(wire => wire(store, services));
  return { store, persistor, stop: () => unsubscribes.forEach(unsubscribe => unsubscribe()) };
}
