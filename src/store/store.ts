import {
  combineReducers,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../services';
import { accountSlice } from './account';
import { adEditsSlice } from './adEdits';
import { api } from './api/api';
import { chatsSlice } from './chats';
import { compareSlice } from './compare';
import { composerSlice } from './composer';
import { marksSlice, wantedMarksSlice } from './marks';
import { createOfflineCopiesReducer } from './offlineCopies';
import { offlineFavouritesSlice } from './offlineFavourites';
import { preferencesSlice } from './preferences';
import { pushTokenSlice } from './pushToken';
import { recentAdsSlice } from './recentAds';
import { recentChatsOnly } from './recentChats';
import { recentSearchesSlice } from './recentSearches';
import { savedIn } from './saved';
import { toastSlice } from './toast';

export function createStore(services: Services) {
  const saved = savedIn(services.device.storage);
  const reducer = combineReducers({
    account: saved(accountSlice),
    adEdits: saved(adEditsSlice),
    api: api.reducer,
    chats: saved(chatsSlice, { transforms: recentChatsOnly }),
    compare: saved(compareSlice),
    composer: saved(composerSlice),
    marks: saved(marksSlice),
    offlineCopies: createOfflineCopiesReducer(saved),
    offlineFavourites: saved(offlineFavouritesSlice),
    preferences: saved(preferencesSlice),
    pushToken: saved(pushTokenSlice),
    recentAds: saved(recentAdsSlice),
    recentSearches: saved(recentSearchesSlice),
    toast: toastSlice.reducer,
    wantedMarks: wantedMarksSlice.reducer,
  });

  return configureStore({
    reducer,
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
export type State = ReturnType<Store['getState']>;
export type Thunk<Result = void> = ThunkAction<Result, State, Services, UnknownAction>;
