import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import type { AdCard } from '@sikka/contract/ads';
import { hasCode } from '../services/requestError';
import { signedOut } from './account';
import { adsApi } from './api/ads';

const KEPT = 12;

/** The cards of the ads last opened, newest first. An ad shows its card while the rest loads. */
export const recentAdsSlice = createSlice({
  name: 'recentAds',
  initialState: { cards: [] as AdCard[] },
  reducers: {
    adOpened: ({ cards }, { payload }: PayloadAction<AdCard>) => ({
      cards: [payload, ...cards.filter(card => card.id !== payload.id)].slice(0, KEPT),
    }),
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => ({ cards: [] }))
      .addMatcher(adsApi.endpoints.adCards.matchFulfilled, (state, { payload, meta }) => {
        const { cards } = current(state);
        const requestedIds = meta.arg.originalArgs.ids;
        const updatedCards = cards.flatMap(card =>
          requestedIds.includes(card.id) ? payload.items.filter(({ id }) => id === card.id) : card,
        );
        // An unchanged card keeps its reference, so that its tile does not re-render.
        state.cards = copyWithStructuralSharing(cards, updatedCards);
      })
      .addMatcher(adsApi.endpoints.ad.matchRejected, (state, { payload, meta }) => {
        if (!hasCode(payload, 'notFound')) return;
        state.cards = state.cards.filter(card => card.id !== meta.arg.originalArgs.id);
      }),
});

export const { adOpened } = recentAdsSlice.actions;
