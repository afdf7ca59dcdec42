import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { CODE_LIFETIME_MS, type Account } from '@sikka/contract/accounts';

interface AccountState {
  user: Account | null;
  /** Whether the deletion of the account was requested, and its outcome is unknown. */
  isDeletionPending?: boolean;
  /** The last sign-in code that a guest requested. */
  sentCode?: { email: string; sentAt: number };
  lastSignOut?: 'chosen' | 'forced';
}

export const accountSlice = createSlice({
  name: 'account',
  initialState: { user: null } as AccountState,
  reducers: {
    signedIn: (_state, { payload }: PayloadAction<Account>) => ({ user: payload }),
    accountChanged(state, { payload }: PayloadAction<Account>) {
      // A reply can arrive after its user has signed out.
      if (state.user?.id === payload.id) Object.assign(state.user, payload);
    },
    codeSent(state, { payload }: PayloadAction<AccountState['sentCode']>) {
      state.sentCode = payload;
    },
    codeAbandoned(state) {
      state.sentCode = undefined;
    },
    deletionPending(state, { payload }: PayloadAction<boolean>) {
      state.isDeletionPending = payload;
    },
    /** `forced` when the server ended the sign-in rather than the user. */
    signedOut: (
      _state,
      { payload }: PayloadAction<{ forced: boolean; userId?: string }>,
    ): AccountState => ({
      user: null,
      lastSignOut: payload.forced ? 'forced' : 'chosen',
    }),
  },
  selectors: {
    /** The user, once they have finished signing up. Until then the app treats them as a guest. */
    selectUser: ({ user }) => (user?.onboarded ? user : null),
  },
});

export const { signedIn, accountChanged, codeSent, codeAbandoned, deletionPending, signedOut } =
  accountSlice.actions;
export const { selectUser } = accountSlice.selectors;
export const selectUserId = (state: { account: AccountState }) => selectUser(state)?.id;

/** The address to which an unused, unexpired sign-in code was sent. */
export const getEmailAwaitingCode = ({ sentCode }: AccountState) =>
  sentCode && Date.now() < sentCode.sentAt + CODE_LIFETIME_MS ? sentCode.email : undefined;
