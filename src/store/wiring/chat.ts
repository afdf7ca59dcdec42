import { chatFrames } from '@sikka/contract/chat';
import { chatApi, chatTag } from '../api/chat';
import { messageArrived, partnerRead, unreadChanged } from '../chats';
import type { State } from '../store';
import { watch, type Wire } from './wire';

const { invalidateTags } = chatApi.util;

/** Undefined after a forced sign-out, when the outbox waits to see who signs in next. */
const selectOutboxOwner = ({ account }: State) =>
  account.user?.id ?? (account.lastSignOut === 'chosen' ? null : undefined);

/** Applies live frames, and fetches whatever was missed while the socket was down. */
export const wireChat: Wire = (store, { socket, outbox }) => [
  watch(store, selectOutboxOwner, owner => owner !== undefined && outbox.belongTo(owner)),
  socket.onReadyChange(ready => ready && store.dispatch(invalidateTags(['Chat', 'ChatList']))),
  socket.on(chatFrames.unread, frame => {
    for (const { id, readSeq } of frame.conversations ?? []) {
      const seq = store.getState().chats.conversations[id]?.readSeq ?? 0;
      if (seq > readSeq) socket.send(chatFrames.read, { conversationId: id, seq });
    }
    store.dispatch(unreadChanged(frame));
  }),
  socket.on(chatFrames.seen, frame => store.dispatch(partnerRead(frame))),
  socket.on(chatFrames.changed, ({ conversationId }) =>
    store.dispatch(invalidateTags([chatTag(conversationId), 'ChatList', 'Blocks'])),
  ),
  socket.on(chatFrames.message, frame => {
    const id = frame.message.conversationId;
    store.dispatch(messageArrived(frame));
    if (!store.getState().chats.conversations[id]) {
      store.dispatch(invalidateTags([chatTag(id), 'ChatList']));
    }
  }),
];
