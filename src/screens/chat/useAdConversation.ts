import { useAppSelector } from '../../hooks/store';
import { chatApi } from '../../store/api/chat';
import { selectConversations } from '../../store/chats';

/** The user's conversation about someone else's ad, and a function that starts it if need be. */
export function useAdConversation(adId: string) {
  const [start, { isLoading }] = chatApi.useStartConversationMutation();
  const conversation = useAppSelector(state =>
    selectConversations(state).find(known => known.adId === adId),
  );
  return {
    conversation,
    isStarting: isLoading,
    getConversationId: async () => (conversation ?? (await start({ adId }).unwrap())).id,
  };
}
