import type { Conversation, ConversationFilter } from '@sikka/contract/chat';
import { useMemo } from 'react';
import { useAppSelector, useUser } from '../../../hooks/store';
import { chatApi } from '../../../store/api/chat';
import { activeAt } from '../../../store/chatMerging';
import { selectConversations } from '../../../store/chats';
import { groupByAd } from './groupByAd';

const filterPredicates: Record<
  ConversationFilter,
  (conversation: Conversation, userId?: string) => boolean
> = {
  all: () => true,
  buying: ({ buyerId }, userId) => buyerId === userId,
  selling: ({ sellerId }, userId) => sellerId === userId,
  unread: ({ unreadCount }) => unreadCount > 0,
  archived: ({ archived }) => archived,
};

/** The live list, as far down as it has been fetched. Until then, the stored conversations. */
export function useConversations(filter: ConversationFilter, searchText: string) {
  const userId = useUser()?.id;
  const isGrouped = filter === 'selling';
  const query = chatApi.useConversationsInfiniteQuery({
    filter,
    q: searchText || undefined,
    sort: isGrouped ? 'offer' : undefined,
  });
  const known = useAppSelector(selectConversations);
  const { currentData: fetched, hasNextPage } = query;

  const { currentData, groups, omittedIds } = useMemo(() => {
    if (!fetched && (searchText || known.length === 0)) return {};
    const fetchedItems = fetched?.pages.flatMap(page => page.items) ?? [];
    const fetchedIds = new Set(fetchedItems.map(({ id }) => id));
    const oldestTime = fetched && hasNextPage ? Math.min(...fetchedItems.map(activeAt)) : 0;

    function isListed(conversation: Conversation) {
      if (!filterPredicates[filter](conversation, userId)) return false;
      if (searchText) return fetchedIds.has(conversation.id);
      if (conversation.archived && filter !== 'archived') return false;
      return activeAt(conversation) >= oldestTime;
    }

    const listed = known.filter(isListed);
    const groupsByAd = isGrouped ? groupByAd(listed) : undefined;
    const items = groupsByAd ? [...groupsByAd.values()].flat() : listed;
    return {
      currentData: { pages: [{ items, total: items.length, nextCursor: null }] },
      groups: groupsByAd,
      omittedIds: fetched && listed.map(({ id }) => id).filter(id => !fetchedIds.has(id)),
    };
  }, [fetched, hasNextPage, known, filter, isGrouped, searchText, userId]);

  return { query: { ...query, currentData }, groups, omittedIds };
}
