import { SignInPrompt } from '../../components/SignInPrompt';
import { useWords } from '../../i18n/format';

export function ChatInvitation() {
  const { t } = useWords();
  return (
    <SignInPrompt
      icon="chat-processing-outline"
      title={t('chat.guestTitle')}
      text={t('chat.guestIntro')}
    />
  );
}
