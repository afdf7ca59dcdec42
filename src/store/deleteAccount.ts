import { accountEndpoints } from '@sikka/contract/accounts';
import { signOut } from './accountActions';
import type { Thunk } from './store';

export const deleteAccount =
  (): Thunk<Promise<void>> =>
  async (dispatch, _getState, { http, socket }) => {
    // The server is about to close it, which would read as a sign-in that has expired.
    socket.close();
    try {
      await http.call(accountEndpoints.remove, {});
    } catch (error) {
      socket.open();
      throw error;
    }
    await dispatch(signOut());
  };
