import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import type { Search } from '@sikka/contract/filters';
import { HISTORY_LENGTH, type HistoryChange } from '@sikka/contract/history';
import { searchKey } from '@sikka/contract/searchEdits';
import { signedOut } from './account';

interface RecentSearches {
  /** Newest first. */
  searches: Search[];
  /** What the account has yet to hear of, oldest first. Null while the searches are a guest's. */
  unsent: HistoryChange[] | null;
  /** By user: the deletions that an expired session left unsent, for their next sign-in. */
  retained: Record<string, HistoryChange[]>;
}

const initialState: RecentSearches = { searches: [], unsent: null, retained: {} };

export const getUnsentDeletions = ({ unsent }: RecentSearches) =>
  unsent?.filter(change => change.action !== 'add') ?? [];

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
    historyJoined(state, { payload: userId }: PayloadAction<string>) {
      const additions = state.searches.map(search => ({ action: 'add' as const, search }));
      state.unsent ??= [...(state.retained[userId] ?? []), ...additions.reverse()];
      delete state.retained[userId];
    },
    /** `searches` is the account's list after the first `sent` of the unsent changes. */
    historySynced(state, { payload }: PayloadAction<{ sent: number; searches: Search[] }>) {
      state.unsent = state.unsent?.slice(payload.sent) ?? [];
      const searches = state.unsent.reduce(changed, payload.searches);
      state.searches = copyWithStructuralSharing(state.searches, searches);
    },
  },
  extraReducers: builder =>
    builder.addCase(signedOut, (state, { payload: { forced, userId } }) => {
      const deletions = getUnsentDeletions(state);
      if (forced && userId && deletions.length > 0) state.retained[userId] = deletions;
    }),
});

export const { historyChanged, historyJoined, historySynced } = recentSearchesSlice.actions;
