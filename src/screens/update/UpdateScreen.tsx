import { EmptyState, Page, Screen, Text } from '../../components/ui';
import { useOpenStorePage } from '../../hooks/useOpenStorePage';
import { useWords } from '../../i18n/format';
import { APP_VERSION } from '../../services/appVersion';

/** Replaces the whole app once the server has refused this version. */
export function UpdateScreen() {
  const { t } = useWords();
  const openStorePage = useOpenStorePage();
  return (
    <Screen>
      <Page>
        <EmptyState
          icon="cellphone-arrow-down"
          title={t('update.title')}
          text={t('update.intro')}
          action={openStorePage && { label: t('update.action'), onPress: openStorePage }}
        >
          <Text variant="caption" color="muted">
            {t('update.installedVersion', { version: APP_VERSION })}
          </Text>
        </EmptyState>
      </Page>
    </Screen>
  );
}
