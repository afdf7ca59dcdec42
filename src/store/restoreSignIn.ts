import { i18n } from '../i18n';
import type { Services } from '../services';
import { forgetUser } from './accountActions';
import type { Store } from './store';

export type KeychainChoice = 'retry' | 'signOut';

/** Asks the user how to proceed after a keychain error. */
export type KeychainPrompt = (store: Store) => Promise<KeychainChoice>;

async function restoreTokens(store: Store, services: Services, prompt: KeychainPrompt) {
  try {
    await services.session.restore();
  } catch {
    // The wire that applies the language has not started yet.
    const { language } = store.getState().preferences;
    await i18n.changeLanguage(language ?? services.device.locale.preferredLanguage());
    if ((await prompt(store)) === 'retry') await restoreTokens(store, services, prompt);
  }
}

/** A reinstall keeps the keychain and loses the saved state. A restored backup does the reverse. */
export async function restoreSignIn(store: Store, services: Services, prompt: KeychainPrompt) {
  const { session } = services;
  if (!store.getState().account.user) {
    // A guest does not need the keychain. After an error, the next start clears it.
    await session
      .restore()
      .then(() => session.end())
      .catch(() => {});
    return;
  }
  await restoreTokens(store, services, prompt);
  if (!session.isSignedIn()) store.dispatch(forgetUser({ forced: true }));
}
