import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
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
import { UpdateScreen } from './screens/update/UpdateScreen';
import { createServices, type AppParts } from './services';
import { startStore } from './store/start';
import type { Store } from './store/store';
import { palettes, ThemeContext } from './theme';

// With no metrics to start from, the provider would draw nothing until it had measured.
const NO_INSETS: Metrics = {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

function ThemedApp() {
  const { appUpdate } = useServices();
  const isUpdateRequired = useSyncExternalStore(appUpdate.onChange, appUpdate.isRequired);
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
        {isUpdateRequired ? <UpdateScreen /> : <Navigator />}
        <Toast />
      </Directed>
    </ThemeContext>
  );
}

export function App(parts: AppParts) {
  const [services] = useState(() => createServices(parts));
  const [store, setStore] = useState<Store>();
  const { GestureRoot, KeyboardProvider } = services.device;

  useEffect(() => {
    const starting = startStore(services);
    void starting.then(started => setStore(started.store));
    return () => {
      void starting.then(started => started.stop());
    };
  }, [services]);

  if (!store) return null;
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureRoot>
          <SafeAreaProvider initialMetrics={initialWindowMetrics ?? NO_INSETS}>
            <KeyboardProvider>
              <LanguageProvider>
                <ThemedApp />
              </LanguageProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureRoot>
      </Provider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
