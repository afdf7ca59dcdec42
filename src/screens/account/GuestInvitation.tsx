import { SignInPrompt } from '../../components/SignInPrompt';
import { useWords } from '../../i18n/format';

export function GuestInvitation() {
  const { t } = useWords();
  return (
    <SignInPrompt
      icon="account-outline"
      title={t('account.guestTitle')}
      text={t('account.guestIntro')}
    />
  );
}
