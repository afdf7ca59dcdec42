import {
  configureStore,
  type Reducer,
  type ReducersMapObject,
  type StateFromReducersMapObject,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../services';
import { accountSlice } from './account';
import { adEditsSlice } from './adEdits';
import { migrateAdEditsToV2 } from './adEditsMigration';
import { api } from './api/api';
import { chatsSlice } from './chats';
import { compareSlice } from './compare';
import { composerSlice } from './composer';
import { handoverSlice } from './handover';
import { mapValues } from './mapValues';
import { marksSlice, wantedMarksSlice } from './marks';
import { offlineCacheReducers } from './offlineCache';
import { preferencesSlice } from './preferences';
import { recentAdsSlice } from './recentAds';
import { recentChatsOnly } from './recentChats';
import { recentSearchesSlice } from './recentSearches';
import { persistSlice, type SaveOptions } from './saved';
import { withSliceRules } from './sliceRules';
import { stockPhotosSlice } from './stockPhotos';
import { toastSlice } from './toast';

const reducers = {
  account: accountSlice.reducer,
  adEdits: adEditsSlice.reducer,
  api: api.reducer,
  chats: chatsSlice.reducer,
  compare: compareSlice.reducer,
  composer: composerSlice.reducer,
  handover: handoverSlice.reducer,
  marks: marksSlice.reducer,
  preferences: preferencesSlice.reducer,
  recentAds: recentAdsSlice.reducer,
  recentSearches: recentSearchesSlice.reducer,
  stockPhotos: stockPhotosSlice.reducer,
  toast: toastSlice.reducer,
  wantedMarks: wantedMarksSlice.reducer,
  ...offlineCacheReducers,
};

/** A slice that is not listed here is saved whole. */
const saveOptions: { [Name in keyof State]?: SaveOptions<State[Name]> | 'never' } = {
  adEdits: { blacklist: ['openKeys'], migrations: { 2: migrateAdEditsToV2 } },
  api: 'never',
  chats: { transforms: recentChatsOnly },
  toast: 'never',
  wantedMarks: 'never',
};

export function createStore(services: Services) {
  const reducer = mapValues(reducers, (sliceReducer, name) => {
    const wrapped = withSliceRules(name, sliceReducer as Reducer);
    const options = saveOptions[name];
    if (options === 'never') return wrapped;
    return persistSlice(services.device.storage, name, wrapped, options as SaveOptions<object>);
  });

  return configureStore({
    reducer: reducer as unknown as ReducersMapObject<State>,
    middleware: defaults =>
      // The two checks walk the whole cache on every action, which makes a debug build crawl.
      defaults({
        thunk: { extraArgument: services },
        serializableCheck: false,
        immutableCheck: false,
      }).concat(api.middleware),
  });
}

export type Store = ReturnType<typeof createStore>;
export type State = StateFromReducersMapObject<typeof reducers>;
export type Thunk<Result = void> = ThunkAction<Result, State, Services, UnknownAction>;
