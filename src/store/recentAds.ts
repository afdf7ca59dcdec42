import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AdCard } from '@sikka/contract/ads';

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
});

export const { adOpened } = recentAdsSlice.actions;
