import {
  conversationFilters,
  type Conversation,
  type ConversationFilter,
} from '@sikka/contract/chat';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, EmptyState, Header, PagedList, Screen, Segmented } from '../../components/ui';
import { useAppSelector, useUser } from '../../hooks/store';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { chatApi } from '../../store/api/chat';
import { activeAt } from '../../store/chatMerging';
import { selectConversations } from '../../store/chats';
import { space } from '../../theme';
import { ChatInvitation } from './ChatInvitation';
import { ConversationRow } from './ConversationRow';

const filterPredicates: Record<
  ConversationFilter,
  (conversation: Conversation, userId: string) => boolean
> = {
  all: () => true,
  buying: ({ buyerId }, userId) => buyerId === userId,
  selling: ({ sellerId }, userId) => sellerId === userId,
  unread: ({ unreadCount }) => unreadCount > 0,
};

/** The live list, as far down as it has been fetched. Until then, what the phone remembers. */
function useConversations(filter: ConversationFilter, userId: string) {
  const query = chatApi.useConversationsInfiniteQuery({ filter });
  const known = useAppSelector(selectConversations);
  const { currentData: fetched, hasNextPage } = query;

  const currentData = useMemo(() => {
    if (!fetched && known.length === 0) return undefined;
    const times = fetched?.pages.flatMap(page => page.items.map(activeAt));
    const horizon = times && hasNextPage ? Math.min(...times) : 0;
    const items = known.filter(
      conversation =>
        activeAt(conversation) >= horizon && filterPredicates[filter](conversation, userId),
    );
    return { pages: [{ items, total: items.length, nextCursor: null }] };
  }, [fetched, hasNextPage, known, filter, userId]);

  return { ...query, currentData };
}

const renderRow = ({ item }: { item: Conversation }) => <ConversationRow conversation={item} />;

function Conversations({ userId }: { userId: string }) {
  const { t } = useWords();
  const stack = useStack();
  const [filter, setFilter] = useState<ConversationFilter>('all');
  const query = useConversations(filter, userId);
  const hasConversations = useAppSelector(state => selectConversations(state).length > 0);

  const emptyState =
    filter === 'all' ? (
      <EmptyState
        icon="chat-processing-outline"
        title={t('chat.emptyTitle')}
        text={t('chat.emptyIntro')}
        action={{ label: t('chat.browse'), onPress: () => stack.popTo('Tabs', { tab: 'home' }) }}
      />
    ) : (
      <EmptyState
        icon={filter === 'unread' ? 'check-all' : 'chat-processing-outline'}
        title={t(`chat.emptyFilter.${filter}`)}
        action={{ label: t('chat.showAll'), onPress: () => setFilter('all') }}
      />
    );

  return (
    <>
      {hasConversations && (
        <View style={styles.filters}>
          <Segmented<ConversationFilter>
            label={t('common.tabs.chats')}
            options={conversationFilters}
            labelOf={option => t(`chat.filters.${option}`)}
            value={filter}
            onChange={setFilter}
          />
        </View>
      )}
      <PagedList
        key={filter}
        query={query}
        rowHeight={84}
        renderItem={renderRow}
        ItemSeparatorComponent={Divider}
        empty={emptyState}
      />
    </>
  );
}

export function ChatsScreen() {
  const { t } = useWords();
  const user = useUser();
  return (
    <Screen header={<Header back={false} title={t('common.tabs.chats')} />}>
      {user ? <Conversations userId={user.id} /> : <ChatInvitation />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: space.page, paddingBottom: space.xs },
});
