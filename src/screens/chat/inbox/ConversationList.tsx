import type { Conversation, ConversationFilter } from '@sikka/contract/chat';
import { useCallback, type ReactElement } from 'react';
import { Divider, PagedList } from '../../../components/ui';
import { ConversationRow } from '../ConversationRow';
import { AdGroupHeader } from './AdGroupHeader';
import { useConversations } from './useConversations';

interface Props {
  filter: ConversationFilter;
  searchText?: string;
  empty: ReactElement;
}

export function ConversationList({ filter, searchText = '', empty }: Props) {
  const { query, groups } = useConversations(filter, searchText);

  const renderRow = useCallback(
    ({ item }: { item: Conversation }) => {
      const group = groups?.get(item.adId);
      return (
        <>
          {group?.[0] === item && <AdGroupHeader ad={item.ad} conversations={group} />}
          <ConversationRow conversation={item} isGrouped={!!group} />
        </>
      );
    },
    [groups],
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
