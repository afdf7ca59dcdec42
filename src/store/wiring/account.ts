import { accountEndpoints } from '@sikka/contract/accounts';
import { i18n } from '../../i18n';
import { accountChanged } from '../account';
import { forgetUser } from '../accountActions';
import { selectOnline } from '../online';
import type { State } from '../store';
import { watch, type Wire } from './wire';

/** Applies the language, and keeps this phone's preferences and the account in step. */
export const wireAccount: Wire = (store, { device, session, http }) => {
  const selectLanguage = (state: State) =>
    state.preferences.language ?? device.locale.preferredLanguage();

  const selectReasonToSync = (state: State) =>
    selectOnline(state) &&
    state.account.user &&
    [state.account.user.id, selectLanguage(state), state.preferences.theme].join();

  /** The server words notifications in the account's language. Its reply refreshes the account. */
  function sync() {
    const state = store.getState();
    http
      .call(accountEndpoints.update, {
        language: selectLanguage(state),
        theme: state.preferences.theme,
      })
      .then(account => store.dispatch(accountChanged(account)))
      // The next start or reconnection sends them again.
      .catch(() => {});
  }

  return [
    session.onRefused(() => store.dispatch(forgetUser({ forced: true }))),
    watch(store, selectLanguage, language => {
      device.locale.applyDirection(language);
      void i18n.changeLanguage(language);
    }),
    watch(store, selectReasonToSync, reason => reason && sync()),
  ];
};
