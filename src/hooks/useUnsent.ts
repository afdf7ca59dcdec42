import { useMemo, useSyncExternalStore } from 'react';
import { useServices } from './useServices';

/** The messages in the outbox, oldest first: those of one conversation, or all. */
export function useUnsent(conversationId?: string) {
  const { outbox } = useServices();
  const items = useSyncExternalStore(outbox.onChange, outbox.items);
  return useMemo(
    () => (conversationId ? items.filter(item => item.conversationId === conversationId) : items),
    [items, conversationId],
  );
}
