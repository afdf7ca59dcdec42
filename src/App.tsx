import { useEffect, useMemo, useState, useSyncExternalStore, type PropsWithChildren } from 'react';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  type Metrics,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Toast } from './components/Toast';
import { Directed } from './components/ui';
import { useAppSelector } from './hooks/store';
import { ServicesContext, useServices } from './hooks/useServices';
import { useWords } from './i18n/format';
import { LanguageProvider } from './i18n/LanguageProvider';
import { Navigator } from './navigation/Navigator';
import { KeychainErrorScreen } from './screens/auth/KeychainErrorScreen';
import { UpdateScreen } from './screens/update/UpdateScreen';
import { createServices, type AppParts } from './services';
import type { KeychainChoice } from './store/restoreSignIn';
import { startStore } from './store/start';
import type { Store } from './store/store';
import { palettes, ThemeContext } from './theme';

// With no metrics to start from, the provider would draw nothing until it had measured.
const NO_INSETS: Metrics = {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

interface Startup {
  store: Store;
  /** Set while start-up waits for the user's choice after a keychain error. */
  onKeychainChoice?(choice: KeychainChoice): void;
}

function StartedApp() {
  const { appUpdate } = useServices();
  const isUpdateRequired = useSyncExternalStore(appUpdate.onChange, appUpdate.isRequired);
  return isUpdateRequired ? <UpdateScreen /> : <Navigator />;
}

function ThemedApp({ children }: PropsWithChildren) {
  const systemScheme = useColorScheme();
  const choice = useAppSelector(state => state.preferences.theme);
  const dark = (choice === 'system' ? systemScheme : choice) === 'dark';
  const rtl = useWords().format.language === 'ar';
  const theme = useMemo(
    () => ({ colors: palettes[dark ? 'dark' : 'light'], dark, rtl }),
    [dark, rtl],
  );

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <Directed rtl={rtl} style={[styles.root, { backgroundColor: theme.colors.page }]}>
        {children}
        <Toast />
      </Directed>
    </ThemeContext>
  );
}

export function App(parts: AppParts) {
  const [services] = useState(() => createServices(parts));
  const [startup, setStartup] = useState<Startup>();
  const { GestureRoot, KeyboardProvider } = services.device;

  useEffect(() => {
    const starting = startStore(
      services,
      store => new Promise(resolve => setStartup({ store, onKeychainChoice: resolve })),
    );
    void starting.then(({ store }) => setStartup({ store }));
    return () => {
      void starting.then(started => started.stop());
    };
  }, [services]);

  if (!startup) return null;
  const { onKeychainChoice } = startup;
  return (
    <ServicesContext value={services}>
      <Provider store={startup.store}>
        <GestureRoot>
          <SafeAreaProvider initialMetrics={initialWindowMetrics ?? NO_INSETS}>
            <KeyboardProvider>
              <LanguageProvider>
                <ThemedApp>
                  {onKeychainChoice ? (
                    <KeychainErrorScreen onChoose={onKeychainChoice} />
                  ) : (
                    <StartedApp />
                  )}
                </ThemedApp>
              </LanguageProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureRoot>
      </Provider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
