import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppStore } from '../hooks/store';
import { i18n } from '../i18n';
import { toasted } from '../store/toast';
import type { Routes } from './routes';

/** Replaces every route at sign-out, so that no screen or tab keeps the last user's input. */
export function useSignOutReset(navigator: NavigationContainerRef<Routes>) {
  const store = useAppStore();

  useEffect(() => {
    let { user } = store.getState().account;
    return store.subscribe(() => {
      const previousUser = user;
      const { account } = store.getState();
      user = account.user;
      if (user || !previousUser || !navigator.isReady()) return;

      if (account.lastSignOut === 'forced') {
        store.dispatch(toasted(i18n.t('auth.expired')));
        navigator.reset({ routes: [{ name: 'Tabs' }, { name: 'SignIn' }] });
      } else if (previousUser.onboarded) {
        // A user who abandons signing up was a guest, and stays on the sign-in screen.
        const params = navigator.getRootState()?.routes[0]?.params;
        navigator.reset({ routes: [{ name: 'Tabs', params }] });
      }
    });
  }, [navigator, store]);
}
