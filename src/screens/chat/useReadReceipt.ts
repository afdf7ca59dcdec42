import { useIsFocused } from '@react-navigation/native';
import type { Conversation, Message } from '@sikka/contract/chat';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useAppDispatch } from '../../hooks/store';
import { markConversationRead } from '../../store/chats';

function onAppStateChange(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Tells the server how far the user has read, while the chat is really before their eyes. */
export function useReadReceipt({ id, readSeq, unreadCount }: Conversation, thread: Message[]) {
  const dispatch = useAppDispatch();
  const inFront = useIsFocused();
  const active = useSyncExternalStore(onAppStateChange, () => AppState.currentState === 'active');
  const seq = thread.at(-1)?.seq ?? 0;
  const due = inFront && active && unreadCount > 0 && seq > readSeq;

  useEffect(() => {
    if (due) dispatch(markConversationRead({ conversationId: id, seq }));
  }, [due, id, seq, dispatch]);
}
