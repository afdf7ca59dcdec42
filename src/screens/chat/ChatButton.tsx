import type { AdCard } from '@sikka/contract/ads';
import { Button } from '../../components/ui';
import { useAppSelector, useUser } from '../../hooks/store';
import { useToast } from '../../hooks/useToast';
import { useWithAccount } from '../../hooks/useWithAccount';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { chatApi } from '../../store/api/chat';
import { selectConversations } from '../../store/chats';

/** Opens the chat about someone else's ad. A sold or paused ad offers only a chat already begun. */
export function ChatButton({ ad }: { ad: AdCard }) {
  const { t } = useWords();
  const stack = useStack();
  const toast = useToast();
  const withAccount = useWithAccount();
  const [start, { isLoading }] = chatApi.useStartConversationMutation();
  const user = useUser();
  // The store holds only recent conversations, and this reply adds the one about this ad.
  chatApi.useConversationsInfiniteQuery({ adId: ad.id }, { skip: !user || ad.status === 'active' });
  const knownId = useAppSelector(
    state => selectConversations(state).find(({ adId }) => adId === ad.id)?.id,
  );

  async function open() {
    stack.push('Chat', { id: knownId ?? (await start({ adId: ad.id }).unwrap()).id });
  }

  if (ad.status !== 'active' && !knownId) return null;
  return (
    <Button
      icon="chat-processing-outline"
      label={t('chat.start')}
      busy={isLoading}
      onPress={() => withAccount(() => open().catch(toast.error))}
    />
  );
}
