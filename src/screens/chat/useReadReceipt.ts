import { useIsFocused } from '@react-navigation/native';
import type { Conversation } from '@sikka/contract/chat';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { AppState, type ViewToken } from 'react-native';
import { useAppDispatch } from '../../hooks/store';
import { markConversationRead } from '../../store/chats';
import { isPending, type Entry } from './entries';

/** A message counts once all of it shows or, if it is tall, once it covers a tenth of the list. */
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 10 };

function onAppStateChange(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/**
 * Marks a conversation as read up to the newest message that has been on screen, while the chat is
 * in the foreground. Returns the props with which the message list reports what is on screen.
 */
export function useReadReceipt({ id, readSeq, unreadCount }: Conversation) {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isActive = useSyncExternalStore(onAppStateChange, () => AppState.currentState === 'active');
  const [viewedSeq, setViewedSeq] = useState(0);
  const isDue = isFocused && isActive && unreadCount > 0 && viewedSeq > readSeq;

  useEffect(() => {
    if (isDue) dispatch(markConversationRead({ conversationId: id, seq: viewedSeq }));
  }, [isDue, id, viewedSeq, dispatch]);

  const onViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<Entry>[] }) => {
      const seqs = viewableItems.flatMap(({ item }) => (isPending(item) ? [] : item.seq));
      setViewedSeq(previousSeq => Math.max(previousSeq, ...seqs));
    },
    [],
  );

  return { onViewableItemsChanged, viewabilityConfig: VIEWABILITY_CONFIG };
}
