import { createSlice, current, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { chatFrames, type Conversation, type Message } from '@sikka/contract/chat';
import type { FrameFields } from '@sikka/contract/live';
import type { Proposal } from '@sikka/contract/proposals';
import { chatApi } from './api/chat';
import { joinConversation, joinMessages, latestFirst, orphaned } from './chatMerging';
import { createSelector } from './createSelector';
import { getNewerProposal } from './proposalMerging';
import type { Thunk } from './store';

export interface Chats {
  unreadTotal: number;
  conversations: Record<string, Conversation>;
  threads: Record<string, Message[]>;
}

type Heard<Name extends keyof typeof chatFrames> = PayloadAction<
  FrameFields<(typeof chatFrames)[Name]>
>;

const initialState: Chats = { unreadTotal: 0, conversations: {}, threads: {} };
const NO_MESSAGES: Message[] = [];
const { endpoints } = chatApi;

function keepMessages({ threads }: Chats, id: string, messages: Message[]) {
  // Reading the draft itself would create an Immer proxy for every message.
  threads[id] = joinMessages(current(threads)[id] ?? [], messages);
}

/** Updates the proposal's card and its conversation. */
function storeProposal({ conversations, threads }: Chats, proposal: Proposal) {
  const thread = threads[proposal.conversationId] ?? [];
  const index = proposal.seq - (thread[0]?.seq ?? 0);
  const card = thread[index];
  if (card?.kind === 'text') {
    thread[index] = { ...card, proposal: getNewerProposal(card.proposal, proposal) };
  }

  const known = conversations[proposal.conversationId];
  if (!known) return;
  if (proposal.kind === 'offer') known.offer = getNewerProposal(known.offer, proposal);
  else known.viewing = getNewerProposal(known.viewing, proposal);
}

function keepConversation({ conversations, threads }: Chats, fetched: Conversation) {
  const { id, buyerId, sellerId, partner } = fetched;
  const known = current(conversations)[id] ?? fetched;
  conversations[id] = copyWithStructuralSharing(known, joinConversation(known, fetched));
  if (partner || !threads[id]) return;
  threads[id] = threads[id].map(message =>
    [buyerId, sellerId].includes(message.authorId) ? message : orphaned(message),
  );
}

/** The server caps the list, so it is complete only if it accounts for the total. */
function markUnlistedRead(state: Chats, unread: Pick<Conversation, 'id' | 'unreadCount'>[]) {
  if (unread.reduce((sum, each) => sum + each.unreadCount, 0) < state.unreadTotal) return;
  const unreadIds = new Set(unread.map(({ id }) => id));
  for (const known of Object.values(state.conversations)) {
    if (known.unreadCount === 0 || unreadIds.has(known.id)) continue;
    Object.assign(known, { readSeq: known.lastSeq, unreadCount: 0 });
  }
}

export const chatsSlice = createSlice({
  name: 'chats',
  initialState,
  reducers: {
    messageArrived(state, { payload: { message } }: Heard<'message'>) {
      keepMessages(state, message.conversationId, [message]);
      if (message.kind === 'text' && message.proposal) storeProposal(state, message.proposal);
      const conversation = state.conversations[message.conversationId];
      if (!conversation || conversation.lastSeq >= message.seq) return;
      conversation.lastSeq = message.seq;
      conversation.lastMessage = message;
      conversation.lastMessageAt = message.sentAt;
      const isSilent =
        message.kind === 'text' &&
        message.proposalEvent === 'autoDeclined' &&
        message.authorId === conversation.partner?.id;
      if (!isSilent) conversation.archived = false;
    },
    unreadChanged(state, { payload: { total, conversation, conversations } }: Heard<'unread'>) {
      state.unreadTotal = total;
      if (conversations) markUnlistedRead(state, conversations);
      for (const unread of conversations ?? (conversation ? [conversation] : [])) {
        const known = state.conversations[unread.id];
        if (!known) continue;
        // A position that was read offline stays until the server has it too.
        if (known.readSeq <= unread.readSeq || conversation) Object.assign(known, unread);
        else state.unreadTotal += known.unreadCount - unread.unreadCount;
      }
    },
    conversationRead(state, { payload: { conversationId, seq } }: Heard<'read'>) {
      const conversation = state.conversations[conversationId];
      if (!conversation) return;
      const partnerId = conversation.partner?.id ?? null;
      const thread = current(state.threads)[conversationId] ?? [];
      const readCount = thread.filter(
        each => each.seq > conversation.readSeq && each.seq <= seq && each.authorId === partnerId,
      ).length;
      const unreadCount =
        seq < conversation.lastSeq ? Math.max(0, conversation.unreadCount - readCount) : 0;
      state.unreadTotal = Math.max(0, state.unreadTotal - conversation.unreadCount + unreadCount);
      Object.assign(conversation, { readSeq: seq, unreadCount });
    },
    partnerRead(state, { payload: { conversationId, seq } }: Heard<'seen'>) {
      const conversation = state.conversations[conversationId];
      if (conversation) conversation.partnerReadSeq = seq;
    },
  },
  extraReducers: builder =>
    builder
      .addMatcher(endpoints.conversations.matchFulfilled, (state, { payload }) =>
        payload.pages.flatMap(page => page.items).forEach(each => keepConversation(state, each)),
      )
      .addMatcher(
        isAnyOf(
          endpoints.conversation.matchFulfilled,
          endpoints.startConversation.matchFulfilled,
          endpoints.updateConversation.matchFulfilled,
        ),
        (state, { payload }) => keepConversation(state, payload),
      )
      .addMatcher(endpoints.actOnProposal.matchFulfilled, (state, { payload }) =>
        storeProposal(state, payload),
      )
      .addMatcher(
        isAnyOf(
          endpoints.newestMessages.matchFulfilled,
          endpoints.olderMessages.matchFulfilled,
          endpoints.renewAttachments.matchFulfilled,
        ),
        (state, { payload, meta }) => keepMessages(state, meta.arg.originalArgs.id, payload.items),
      ),
  selectors: {
    selectUnreadTotal: chats => chats.unreadTotal,
    selectConversations: createSelector((chats: Chats) => chats.conversations, latestFirst),
    selectThread: (chats, id: string) => chats.threads[id] ?? NO_MESSAGES,
  },
});

export const { messageArrived, unreadChanged, partnerRead } = chatsSlice.actions;
export const { selectUnreadTotal, selectConversations, selectThread } = chatsSlice.selectors;

/** Updates the row and the badge at once. Offline, `wireChat` sends the frame on reconnection. */
export const markConversationRead =
  (position: FrameFields<typeof chatFrames.read>): Thunk =>
  (dispatch, getState, { socket }) => {
    const conversation = getState().chats.conversations[position.conversationId];
    if (!conversation || position.seq <= conversation.readSeq) return;
    dispatch(chatsSlice.actions.conversationRead(position));
    socket.send(chatFrames.read, position);
  };
