import { chatFrames } from '@sikka/contract/chat';
import { chatApi, chatTag } from '../api/chat';
import { messageArrived, partnerRead, unreadChanged } from '../chats';
import type { State } from '../store';
import { watch, type Wire } from './wire';

const { invalidateTags } = chatApi.util;

/** Undefined after a forced sign-out, when the outbox waits to see who signs in next. */
const selectOutboxOwner = ({ account, chats }: State) =>
  account.user?.id ?? (chats.leftByChoice ? null : undefined);

/** Applies live frames, and fetches whatever was missed while the socket was down. */
export const wireChat: Wire = (store, { socket, outbox }) => [
  watch(store, selectOutboxOwner, owner => owner !== undefined && outbox.belongTo(owner)),
  socket.onReadyChange(ready => ready && store.dispatch(invalidateTags(['Chat', 'ChatList']))),
  socket.on(chatFrames.unread, frame => store.dispatch(unreadChanged(frame))),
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
