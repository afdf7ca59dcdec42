import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { adCard, type AdCard } from '@sikka/contract/ads';
import type { Trim } from '@sikka/contract/catalogue';

export const COMPARE_LIMIT = 4;

export type Comparable = AdCard | Trim;
export type CompareList = 'ads' | 'trims';

export const isAd = (item: Comparable) => 'kind' in item;
export const listFor = (item: Comparable): CompareList => (isAd(item) ? 'ads' : 'trims');

/** What is being compared. Whole cards and trims are kept, so that a grid opens at once and offline. */
export const compareSlice = createSlice({
  name: 'compare',
  initialState: { ads: [] as AdCard[], trims: [] as Trim[] },
  reducers: {
    /** An ad of the other kind starts a new comparison. A full list stays as it is. */
    addedToCompare(state, { payload: item }: PayloadAction<Comparable>) {
      if (isAd(item)) state.ads = state.ads.filter(ad => ad.kind === item.kind);
      const held = state[listFor(item)];
      if (held.length >= COMPARE_LIMIT || held.some(({ id }) => id === item.id)) return;
      // Parsing leaves only the card of a whole ad, without its VIN and phone number.
      if (isAd(item)) state.ads.push(adCard.parse(item));
      else state.trims.push(item);
    },
    removedFromCompare: ({ ads, trims }, { payload: id }: PayloadAction<string>) => ({
      ads: ads.filter(ad => ad.id !== id),
      trims: trims.filter(trim => trim.id !== id),
    }),
    compareCleared(state, { payload: list }: PayloadAction<CompareList>) {
      state[list] = [];
    },
  },
});

export const { addedToCompare, removedFromCompare, compareCleared } = compareSlice.actions;
