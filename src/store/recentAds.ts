import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AdCard } from '@sikka/contract/ads';
import { signedOut } from './account';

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
  extraReducers: builder => builder.addCase(signedOut, () => ({ cards: [] })),
});

export const { adOpened } = recentAdsSlice.actions;
