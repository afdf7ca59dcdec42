import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import type { Conversation, Message } from '@sikka/contract/chat';
import { getNewerProposal } from './proposalMerging';

// Replies and live frames overtake each other, so each of these gives one result in any order.

/**
 * A conversation's newest messages, oldest first, once each and with no gap. Whatever lies before a
 * gap is let go, to be fetched again when the reader scrolls back to it.
 */
export function joinMessages(thread: Message[], arrived: Message[]) {
  const bySeq = new Map(thread.map(message => [message.seq, message]));
  // An unchanged message keeps its reference, so that a refetch does not re-render its bubble.
  for (const message of arrived) {
    bySeq.set(message.seq, copyWithStructuralSharing(bySeq.get(message.seq), message));
  }
  const newestFirst = [...bySeq.values()].sort((a, b) => b.seq - a.seq);
  return newestFirst.filter(({ seq }, index) => seq + index === newestFirst[0]?.seq).reverse();
}

export function joinConversation(known: Conversation, fetched: Conversation): Conversation {
  const further = known.lastSeq > fetched.lastSeq ? known : fetched;
  const counted = known.readSeq > fetched.readSeq ? known : further;
  return {
    ...fetched,
    archived: further.archived,
    // A deleted account's proposals are erased.
    ...(fetched.partner && {
      offer: getNewerProposal(known.offer, fetched.offer),
      viewing: getNewerProposal(known.viewing, fetched.viewing),
    }),
    lastSeq: further.lastSeq,
    lastMessage: further.lastMessage,
    lastMessageAt: further.lastMessageAt,
    readSeq: counted.readSeq,
    unreadCount: counted.unreadCount,
    partnerReadSeq: Math.max(known.partnerReadSeq, fetched.partnerReadSeq),
  };
}

/** What the server leaves of a message once its author's account is deleted. */
export const orphaned = (message: Message): Message => ({
  ...(message.kind === 'text' && message.proposal
    ? { ...message, body: '', proposal: undefined }
    : message),
  authorId: null,
  mediaKey: null,
  media: null,
  lat: null,
  lng: null,
});

export const activeAt = (conversation: Conversation) =>
  Date.parse(conversation.lastMessageAt ?? conversation.createdAt);

export const latestFirst = (conversations: Record<string, Conversation>) =>
  Object.values(conversations).sort((a, b) => activeAt(b) - activeAt(a));
