import { accountEndpoints, type Account } from '@sikka/contract/accounts';
import { filterFields } from '@sikka/contract/merge';
import pLimit from 'p-limit';
import { i18n } from '../../i18n';
import { accountChanged } from '../account';
import { forgetUser } from '../accountActions';
import { selectOnline } from '../online';
import { preferencesChanged } from '../preferences';
import type { State } from '../store';
import { toasted } from '../toast';
import { watch, type Wire } from './wire';

const selectAccount = (state: State) => state.account.user;

/**
 * Applies the language, and syncs the preferences with the account. The stored account is the
 * baseline, so a preference that differs from it is a pending change.
 */
export const wireAccount: Wire = (store, { device, session, socket, http }) => {
  const deviceLanguage = device.locale.preferredLanguage();
  const selectLanguage = (state: State) => state.preferences.language ?? deviceLanguage;
  const enqueue = pLimit(1);
  let baseline = selectAccount(store.getState());
  /** The preferences of a request that has no reply yet. The server may have either value. */
  let unconfirmed = {};

  function getPendingChanges() {
    const state = store.getState();
    const preferences = { language: selectLanguage(state), theme: state.preferences.theme };
    return filterFields(
      preferences,
      name => !!baseline && (name in unconfirmed || preferences[name] !== baseline[name]),
    );
  }

  function applyAccountPreferences(account: Account | null) {
    const pendingChanges = getPendingChanges();
    if (account?.id !== baseline?.id) unconfirmed = {};
    baseline = account;
    // A new account has only defaults, so it takes this phone's preferences instead.
    if (!account?.onboarded) return;
    const { language, theme } = { ...account, ...pendingChanges };
    const isNewLanguage = language !== selectLanguage(store.getState());
    store.dispatch(preferencesChanged(isNewLanguage ? { language, theme } : { theme }));
    if (isNewLanguage && device.locale.applyDirection(language) === 'needsRestart') {
      store.dispatch(toasted(i18n.t('account.restartIntro', { lng: language })));
    }
  }

  async function syncAccount() {
    if (!baseline) return;
    const changes = getPendingChanges();
    unconfirmed = changes;
    const account =
      Object.keys(changes).length > 0
        ? await http.call(accountEndpoints.update, changes)
        : await http.call(accountEndpoints.me, {});
    store.dispatch(accountChanged(account));
    unconfirmed = {};
  }

  // After a failure the changes stay pending until the next start, focus or reconnection.
  const requestSync = () => enqueue(syncAccount).catch(() => {});

  const selectSyncKey = (state: State) =>
    selectOnline(state) &&
    state.api.config.focused &&
    [selectAccount(state)?.id, selectLanguage(state), state.preferences.theme].join();

  return [
    session.onRefused(() => store.dispatch(forgetUser({ forced: true }))),
    watch(store, selectAccount, applyAccountPreferences),
    watch(store, selectLanguage, language => {
      device.locale.applyDirection(language);
      void i18n.changeLanguage(language);
    }),
    watch(store, selectSyncKey, syncKey => syncKey && requestSync()),
    socket.onReadyChange(isReady => isReady && requestSync()),
  ];
};
