import { useIsFocused } from '@react-navigation/native';
import { chatFrames, type Conversation, type Message } from '@sikka/contract/chat';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../hooks/useServices';

function onAppStateChange(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Tells the server how far the user has read, while the chat is really before their eyes. */
export function useReadReceipt({ id, readSeq, unreadCount }: Conversation, thread: Message[]) {
  const { socket } = useServices();
  const inFront = useIsFocused();
  const active = useSyncExternalStore(onAppStateChange, () => AppState.currentState === 'active');
  const connected = useSyncExternalStore(socket.onReadyChange, socket.isReady);
  const seq = thread.at(-1)?.seq ?? 0;
  const due = inFront && active && connected && unreadCount > 0 && seq > readSeq;

  useEffect(() => {
    if (due) socket.send(chatFrames.read, { conversationId: id, seq });
  }, [due, id, seq, socket]);
}
