import type { Conversation } from '@sikka/contract/chat';
import { useMemo } from 'react';
import { Divider, EmptyState, Header, PagedList, Screen } from '../../components/ui';
import { useAppSelector, useUser } from '../../hooks/store';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { chatApi } from '../../store/api/chat';
import { activeAt } from '../../store/chatMerging';
import { selectConversations, selectUnreadTotal } from '../../store/chats';
import { ChatInvitation } from './ChatInvitation';
import { ConversationRow } from './ConversationRow';

export const useUnreadChats = () => useAppSelector(selectUnreadTotal);

/** The live list, as far down as it has been fetched. Until then, what the phone remembers. */
function useConversations() {
  const query = chatApi.useConversationsInfiniteQuery();
  const known = useAppSelector(selectConversations);
  const { currentData: fetched, hasNextPage } = query;

  const currentData = useMemo(() => {
    if (!fetched && known.length === 0) return undefined;
    const times = fetched?.pages.flatMap(page => page.items.map(activeAt));
    const horizon = times && hasNextPage ? Math.min(...times) : 0;
    const items = known.filter(conversation => activeAt(conversation) >= horizon);
    return { pages: [{ items, total: items.length, nextCursor: null }] };
  }, [fetched, hasNextPage, known]);

  return { ...query, currentData };
}

const renderRow = ({ item }: { item: Conversation }) => <ConversationRow conversation={item} />;

function Conversations() {
  const { t } = useWords();
  const stack = useStack();
  return (
    <PagedList
      query={useConversations()}
      rowHeight={84}
      renderItem={renderRow}
      ItemSeparatorComponent={Divider}
      empty={
        <EmptyState
          icon="chat-processing-outline"
          title={t('chat.emptyTitle')}
          text={t('chat.emptyIntro')}
          action={{ label: t('chat.browse'), onPress: () => stack.popTo('Tabs', { tab: 'home' }) }}
        />
      }
    />
  );
}

export function ChatsScreen() {
  const { t } = useWords();
  const user = useUser();
  return (
    <Screen header={<Header back={false} title={t('common.tabs.chats')} />}>
      {user ? <Conversations /> : <ChatInvitation />}
    </Screen>
  );
}
