import { SignInPrompt } from '../../components/SignInPrompt';
import { Header, Screen } from '../../components/ui';
import { useUser } from '../../hooks/store';
import { useWords } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { AdManager } from './AdManager';
import { HiddenAds } from './HiddenAds';
import { tabStatuses } from './StatusTabs';

export function MyAdsScreen({ route, navigation }: ScreenProps<'MyAds'>) {
  const { t } = useWords();
  const user = useUser();
  const requestedStatus = route.params?.status;

  if (!user) {
    return (
      <Screen header={<Header title={t('myAds.title')} />}>
        <SignInPrompt
          icon="tag-multiple-outline"
          title={t('myAds.guestTitle')}
          text={t('myAds.guestIntro')}
        />
      </Screen>
    );
  }
  if (requestedStatus === 'hidden') return <HiddenAds />;
  return (
    <AdManager
      // A link may carry any text as its status.
      status={tabStatuses.find(status => status === requestedStatus) ?? 'active'}
      onStatusChange={status => navigation.setParams({ status })}
    />
  );
}
