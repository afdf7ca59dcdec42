import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ThemeChoice } from '@sikka/contract/accounts';
import type { Language } from '@sikka/contract/vocabulary';

interface Preferences {
  /** Null follows the phone's language. */
  language: Language | null;
  theme: ThemeChoice;
  resultsLayout: 'cards' | 'list';
}

const initialState: Preferences = { language: null, theme: 'system', resultsLayout: 'cards' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
