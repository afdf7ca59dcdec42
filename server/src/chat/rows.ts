import type { Conversation, Message, MessageContent } from '@sikka/contract/chat';
import type { ProposalEvent } from '@sikka/contract/proposals';

/** A conversation as one of its members sees it. */
export interface Membership extends Pick<
  Conversation,
  | 'id'
  | 'adId'
  | 'adKind'
  | 'buyerId'
  | 'sellerId'
  | 'lastSeq'
  | 'readSeq'
  | 'partnerReadSeq'
  | 'unreadCount'
> {
  side: 'buyer' | 'seller';
  userId: string;
  partnerId: string | null;
  isArchived: 0 | 1;
  recency: number;
  createdAt: number;
}

/** The columns of a membership that sending or reading a message needs. */
export type MemberState = Pick<
  Membership,
  'side' | 'partnerId' | 'lastSeq' | 'readSeq' | 'partnerReadSeq'
>;

export interface MessageRow extends Omit<Message, 'id' | 'media' | 'sentAt' | 'state' | 'caution'> {
  kind: MessageContent['kind'];
  sentAt: number;
  proposalId: string | null;
  proposalEvent: ProposalEvent | null;
}
