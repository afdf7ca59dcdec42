import type { PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import {
  ConfirmProvider,
  EmptyState,
  Header,
  OverlayHost,
  OverlayProvider,
  Screen,
} from '../components/ui';
import { useDevice } from '../hooks/useServices';
import { useWords } from '../i18n/format';
import { RefreshOnFocus } from './RefreshOnFocus';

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
  const { KeyboardFrame } = useDevice();
  return (
    <KeyboardFrame>
      <ErrorBoundary FallbackComponent={Crashed}>
        <RefreshOnFocus>
          <OverlayProvider>
            <ConfirmProvider>
              <OverlayHost>{children}</OverlayHost>
            </ConfirmProvider>
          </OverlayProvider>
        </RefreshOnFocus>
      </ErrorBoundary>
    </KeyboardFrame>
  );
}
