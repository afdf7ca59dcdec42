import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Search } from '@sikka/contract/filters';
import { HISTORY_LENGTH, type HistoryChange } from '@sikka/contract/history';
import { searchKey } from '@sikka/contract/searchEdits';
import { signedOut } from './account';

interface RecentSearches {
  /** Newest first. */
  searches: Search[];
  /** What the account has yet to hear of, oldest first. Null while the searches are a guest's. */
  unsent: HistoryChange[] | null;
}

const initialState: RecentSearches = { searches: [], unsent: null };

function changed(searches: Search[], change: HistoryChange) {
  if (change.action === 'clear') return [];
  const key = searchKey(change.search);
  const others = searches.filter(search => searchKey(search) !== key);
  return change.action === 'add' ? [change.search, ...others].slice(0, HISTORY_LENGTH) : others;
}

export const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState,
  reducers: {
    historyChanged(state, { payload }: PayloadAction<HistoryChange>) {
      state.searches = changed(state.searches, payload);
      state.unsent?.push(payload);
    },
    /** A guest's searches join the account. What the guest removed or cleared stays in it. */
    historyJoined(state) {
      state.unsent ??= state.searches.map(search => ({ action: 'add' as const, search })).reverse();
    },
    /** `searches` is the account's list after the first `sent` of the unsent changes. */
    historySynced(state, { payload }: PayloadAction<{ sent: number; searches: Search[] }>) {
      const unsent = state.unsent?.slice(payload.sent) ?? [];
      return { unsent, searches: unsent.reduce(changed, payload.searches) };
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const { historyChanged, historyJoined, historySynced } = recentSearchesSlice.actions;
