import { useEffect } from 'react';
import { getUniqueItems } from '../../store/api/api';
import { chatApi } from '../../store/api/chat';

/** Loads every page of the conversations about an ad, so that a search by name finds any buyer. */
export function useAdConversations(adId: string) {
  const { data, hasNextPage, isFetching, isError, isLoading, fetchNextPage } =
    chatApi.useConversationsInfiniteQuery({ adId, sort: 'offer' });

  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);

  return { conversations: getUniqueItems(data?.pages ?? []), isLoading };
}
