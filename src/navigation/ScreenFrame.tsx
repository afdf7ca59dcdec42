import { PortalHost, PortalProvider } from '@gorhom/portal';
import type { PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { ConfirmProvider, EmptyState, Header, Screen } from '../components/ui';
import { useWords } from '../i18n/format';

function Crashed({ resetErrorBoundary }: FallbackProps) {
  const { t } = useWords();
  return (
    <Screen header={<Header />}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.crashed')}
        action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}

/** What every screen stands in: clear of the keyboard, with its own layer for sheets. */
export function ScreenFrame({ children }: PropsWithChildren) {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View style={styles.fill}>
        <ErrorBoundary FallbackComponent={Crashed}>
          <PortalProvider shouldAddRootHost={false}>
            <ConfirmProvider>
              {children}
              <PortalHost name="root" />
            </ConfirmProvider>
          </PortalProvider>
        </ErrorBoundary>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
