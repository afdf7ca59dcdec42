import { accountEndpoints } from '@sikka/contract/accounts';
import { i18n } from '../i18n';
import { deletionPending } from './account';
import { signOut } from './accountActions';
import type { Thunk } from './store';
import { toasted } from './toast';

/** If the reply is lost, `forgetUser` reports the deletion once the server rejects the session. */
export const deleteAccount =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { http, socket }) => {
    const checkSession = () => http.call(accountEndpoints.me, {});
    // Otherwise a session that had already expired would pass for a deleted account.
    await checkSession();
    // The server closes it before the data is erased.
    socket.close();
    dispatch(deletionPending(true));
    try {
      await http.call(accountEndpoints.remove, {});
    } catch (error) {
      await checkSession().catch(() => {});
      if (!getState().account.user) return;
      socket.open();
      throw error;
    }
    await dispatch(signOut());
    dispatch(toasted(i18n.t('leaving.done')));
  };
