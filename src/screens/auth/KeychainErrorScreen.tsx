import { Button, EmptyState, Page, Screen } from '../../components/ui';
import { useWords } from '../../i18n/format';
import type { KeychainChoice } from '../../store/restoreSignIn';

export function KeychainErrorScreen({ onChoose }: { onChoose(choice: KeychainChoice): void }) {
  const { t } = useWords();
  return (
    <Screen>
      <Page>
        <EmptyState
          icon="lock-alert-outline"
          title={t('auth.keychainError')}
          text={t('auth.keychainErrorHint')}
          action={{ label: t('common.retry'), onPress: () => onChoose('retry') }}
        >
          <Button
            look="quiet"
            label={t('auth.signOutAndContinue')}
            onPress={() => onChoose('signOut')}
          />
        </EmptyState>
      </Page>
    </Screen>
  );
}
