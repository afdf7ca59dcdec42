import { accountEndpoints } from '@sikka/contract/accounts';
import type { Input } from '@sikka/contract/endpoint';
import { accountChanged, signedIn, signedOut } from './account';
import { api } from './api/api';
import type { Thunk } from './store';

export const signIn =
  (attempt: { email: string; code: string }): Thunk<Promise<void>> =>
  async (dispatch, _getState, { session }) => {
    dispatch(signedIn(await session.start(attempt)));
    // A signed-in reader sees more of an ad.
    dispatch(api.util.invalidateTags(['Ad']));
  };

export const updateProfile =
  (changes: Input<typeof accountEndpoints.update>): Thunk<Promise<void>> =>
  async (dispatch, _getState, { http }) => {
    dispatch(accountChanged(await http.call(accountEndpoints.update, changes)));
    dispatch(api.util.invalidateTags(['Ad']));
  };

export const forgetUser =
  ({ forced }: { forced: boolean }): Thunk =>
  (dispatch, getState) => {
    dispatch(signedOut({ forced, userId: getState().account.user?.id }));
    dispatch(api.util.resetApiState());
  };

export const signOut =
  (): Thunk<Promise<void>> =>
  async (dispatch, _getState, { session }) => {
    await session.end();
    dispatch(forgetUser({ forced: false }));
  };
