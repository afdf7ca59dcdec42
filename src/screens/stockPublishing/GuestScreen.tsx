import { SignInPrompt } from '../../components/SignInPrompt';
import { Header, Screen } from '../../components/ui';
import { useWords } from '../../i18n/format';

export function GuestScreen({ title }: { title: string }) {
  const { t } = useWords();
  return (
    <Screen header={<Header title={title} />}>
      <SignInPrompt icon="tag-outline" title={t('sell.guestTitle')} text={t('sell.guestIntro')} />
    </Screen>
  );
}
