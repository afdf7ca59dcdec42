import { DefaultPhoneToggle } from '../../components/DefaultPhoneToggle';
import { Header, Page, RowGroup, Screen } from '../../components/ui';
import { useUser } from '../../hooks/store';
import { useWords } from '../../i18n/format';
import { BlockedPeopleRow } from '../chat/BlockedPeopleRow';
import { HelpRows } from '../legal/links';
import { NotificationSwitches } from '../notifications/NotificationSwitches';
import { AppearanceSettings } from './AppearanceSettings';
import { DeleteAccountRow } from './DeleteAccountRow';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen() {
  const { t } = useWords();
  const user = useUser();
  return (
    <Screen header={<Header title={t('account.settings')} />}>
      <Page>
        <AppearanceSettings />
        {user && <NotificationSwitches />}
        {user && <DefaultPhoneToggle label={t('shop.showPhoneByDefault')} />}
        <HelpRows />
        {user && (
          <RowGroup>
            <BlockedPeopleRow />
            <SignOutRow email={user.email} />
            <DeleteAccountRow />
          </RowGroup>
        )}
      </Page>
    </Screen>
  );
}
