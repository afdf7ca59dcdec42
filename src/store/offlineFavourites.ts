import { createSlice } from '@reduxjs/toolkit';
import type { AdCard } from '@sikka/contract/ads';
import { signedOut } from './account';
import { favouritesApi } from './api/favourites';

const { allFavourites, newestFavourites, favouriteIds } = favouritesApi.endpoints;

/** `cards` is undefined until the first download. */
const initialState: { cards?: AdCard[] } = {};

/** The cards of all favourites, the last saved first, for reading offline. */
export const offlineFavouritesSlice = createSlice({
  name: 'offlineFavourites',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      .addMatcher(allFavourites.matchFulfilled, (_state, { payload }) => ({ cards: payload }))
      .addMatcher(newestFavourites.matchFulfilled, ({ cards = [] }, { payload }) => {
        const newestIds = new Set(payload.items.map(card => card.id));
        return { cards: [...payload.items, ...cards.filter(card => !newestIds.has(card.id))] };
      })
      .addMatcher(favouriteIds.matchFulfilled, (state, { payload }) => {
        const ids = new Set(payload.ids);
        const remainingCards = state.cards?.filter(card => ids.has(card.id));
        // Assigning an equal array would still write the slice to storage.
        if (remainingCards?.length !== state.cards?.length) state.cards = remainingCards;
      }),
});
