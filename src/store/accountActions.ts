import {
  accountEndpoints,
  mergedProfileFields,
  type Account,
  type MergedProfileField,
  type ProfileChanges,
} from '@sikka/contract/accounts';
import type { Input } from '@sikka/contract/endpoint';
import { filterFields } from '@sikka/contract/merge';
import { i18n } from '../i18n';
import { hasCode, type RequestError } from '../services/requestError';
import { accountChanged, signedIn, signedOut } from './account';
import { api } from './api/api';
import { selectOnline } from './online';
import { getUnsentDeletions } from './recentSearches';
import { recordsReceived } from './records';
import type { Thunk } from './store';
import { toasted } from './toast';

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
    const account = await http.call(accountEndpoints.update, changes);
    dispatch(accountChanged(account));
    dispatch(recordsReceived(account));
    dispatch(api.util.invalidateTags(['Ad']));
  };

export const reloadAccount =
  (): Thunk<Promise<void>> =>
  async (dispatch, _getState, { http }) => {
    dispatch(accountChanged(await http.call(accountEndpoints.me, {})));
  };

/** Saves the fields that differ from `account`. If any conflict, it saves none and returns those. */
export const saveProfile =
  (account: Account, profile: ProfileChanges): Thunk<Promise<MergedProfileField[]>> =>
  async dispatch => {
    const changedFields = mergedProfileFields.filter(name => profile[name] !== account[name]);
    const isChanged = (name: string) => changedFields.some(field => field === name);
    const changes = { ...filterFields(profile, isChanged), avatarKey: profile.avatarKey };
    try {
      await dispatch(updateProfile({ ...changes, baseline: filterFields(account, isChanged) }));
      return [];
    } catch (error) {
      if (!hasCode(error, 'editConflict')) throw error;
      await dispatch(reloadAccount());
      return changedFields.filter(name => (error as RequestError).fields?.[name]);
    }
  };

export const forgetUser =
  ({ forced }: { forced: boolean }): Thunk =>
  (dispatch, getState) => {
    const { user, isDeletionPending = false } = getState().account;
    const isOnline = selectOnline(getState());
    const isDeleted = forced && isDeletionPending;
    dispatch(signedOut({ forced: forced && !isDeleted, userId: user?.id }));
    dispatch(api.util.resetApiState());
    // The reset assumes that the phone is online.
    if (!isOnline) dispatch(api.internalActions.onOffline());
    if (isDeleted) dispatch(toasted(i18n.t('leaving.done')));
  };

export const signOut =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { session }) => {
    await session.end(getUnsentDeletions(getState().recentSearches));
    dispatch(forgetUser({ forced: false }));
  };
