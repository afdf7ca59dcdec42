import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Account } from '@sikka/contract/accounts';

export const accountSlice = createSlice({
  name: 'account',
  initialState: { user: null as Account | null },
  reducers: {
    signedIn: (_state, { payload }: PayloadAction<Account>) => ({ user: payload }),
    accountChanged(state, { payload }: PayloadAction<Account>) {
      // A reply can arrive after its user has signed out.
      if (state.user?.id === payload.id) state.user = payload;
    },
    /** `forced` when the server ended the sign-in rather than the user. */
    signedOut: (_state, _action: PayloadAction<{ forced: boolean; userId?: string }>) => ({
      user: null,
    }),
  },
  selectors: {
    /** The user, once they have finished signing up. Until then the app treats them as a guest. */
    selectUser: ({ user }) => (user?.onboarded ? user : null),
  },
});

export const { signedIn, accountChanged, signedOut } = accountSlice.actions;
export const { selectUser } = accountSlice.selectors;
export const selectUserId = createSelector(selectUser, user => user?.id);
