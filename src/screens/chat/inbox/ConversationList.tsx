import type { Conversation, ConversationFilter } from '@sikka/contract/chat';
import { useCallback, type ReactElement } from 'react';
import { Divider, PagedList } from '../../../components/ui';
import { chatApi } from '../../../store/api/chat';
import { ConversationRow } from '../ConversationRow';
import { AdGroupHeader } from './AdGroupHeader';
import { useConversations } from './useConversations';

interface Props {
  filter: ConversationFilter;
  searchText?: string;
  empty: ReactElement;
}

/** Refetches a row that the server's list omits, because another device may have archived it. */
function RefetchConversation({ id }: { id: string }) {
  chatApi.useConversationQuery({ id });
  return null;
}

export function ConversationList({ filter, searchText = '', empty }: Props) {
  const { query, groups, omittedIds } = useConversations(filter, searchText);

  const renderRow = useCallback(
    ({ item }: { item: Conversation }) => {
      const group = groups?.get(item.adId);
      return (
        <>
          {group?.[0] === item && <AdGroupHeader ad={item.ad} conversations={group} />}
          <ConversationRow conversation={item} isGrouped={!!group} />
          {omittedIds?.includes(item.id) && <RefetchConversation id={item.id} />}
        </>
      );
    },
    [groups, omittedIds],
  );

  return (
    <PagedList
      key={filter}
      query={query}
      rowHeight={84}
      renderItem={renderRow}
      ItemSeparatorComponent={Divider}
      empty={empty}
    />
  );
}
