import { useAppSelector } from '../../hooks/store';
import { chatApi } from '../../store/api/chat';
import { selectThread } from '../../store/chats';

export type History = ReturnType<typeof useHistory>;

/** A conversation's messages from the newest back, as far as the reader has scrolled. */
export function useHistory(id: string) {
  const thread = useAppSelector(state => selectThread(state, id));
  const lastSeq = useAppSelector(state => state.chats.conversations[id]?.lastSeq ?? 0);
  const newest = chatApi.useNewestMessagesQuery({ id });
  const [fetchOlder, older] = chatApi.useOlderMessagesMutation();

  const firstSeq = thread[0]?.seq ?? lastSeq + 1;
  const hasOlder = firstSeq > 1;
  const isFetching = newest.isFetching || older.isLoading;

  return {
    thread,
    hasOlder,
    isFetching,
    error: isFetching ? undefined : (newest.error ?? older.error),
    loadMore() {
      if (newest.isError) void newest.refetch();
      else if (hasOlder && !older.isLoading) void fetchOlder({ id, after: String(firstSeq) });
    },
  };
}
