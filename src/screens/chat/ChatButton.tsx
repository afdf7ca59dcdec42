import type { AdCard } from '@sikka/contract/ads';
import { Button } from '../../components/ui';
import { useUser } from '../../hooks/store';
import { useToast } from '../../hooks/useToast';
import { useWithAccount } from '../../hooks/useWithAccount';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { chatApi } from '../../store/api/chat';
import { useAdConversation } from './useAdConversation';

/** Opens the chat about someone else's ad. A sold or paused ad offers only a chat already begun. */
export function ChatButton({ ad }: { ad: AdCard }) {
  const { t } = useWords();
  const stack = useStack();
  const toast = useToast();
  const withAccount = useWithAccount();
  const { conversation, isStarting, getConversationId } = useAdConversation(ad.id);
  const user = useUser();
  // The store holds only recent conversations, and this reply adds the one about this ad.
  chatApi.useConversationsInfiniteQuery({ adId: ad.id }, { skip: !user || ad.status === 'active' });

  async function open() {
    stack.push('Chat', { id: await getConversationId() });
  }

  if (ad.status !== 'active' && !conversation) return null;
  return (
    <Button
      icon="chat-processing-outline"
      label={t('chat.start')}
      busy={isStarting}
      onPress={() => withAccount(() => open().catch(toast.error))}
    />
  );
}
