import { z } from 'zod';
import { publicUser } from './accounts';
import { adKinds } from './adKinds';
import { adCard } from './ads';
import { endpoint, jsonParam, listOf, pageQuery } from './endpoint';
import { coordinates, id, text, timestamp } from './fields';
import { limits } from './limits';
import { frame } from './live';
import { media } from './media';
import { offer, offerContent, proposal, proposalEvent, viewing, viewingContent } from './proposals';
import { parseReply, withFallback } from './reply';

/** How many attachments one request renews the addresses of. */
export const ATTACHMENTS_AT_ONCE = 60;
/** How long a block outlasts the deletion of the blocked account. */
export const RETAINED_BLOCK_DAYS = 90;

const attachmentKinds = ['photo', 'video', 'file'] as const;

const caution = z.enum(['code', 'card', 'link', 'cheque', 'receipt', 'deposit']);
const cautionDetail = z.enum(['overpayment', 'abroad']);
export type Caution = z.output<typeof caution | typeof cautionDetail>;

const words = z.object({
  kind: z.literal('text'),
  body: text(limits.textLength).min(1, 'required'),
});
const attachment = z.object({ kind: z.enum(attachmentKinds), mediaKey: id });
const pin = coordinates.extend({ kind: z.literal('location') });
/** What a sender says. */
export type MessageContent = z.output<typeof words | typeof attachment | typeof pin>;

/** Every kind has every content field. Those that a kind does not use are null. */
export const NO_CONTENT = { body: null, mediaKey: null, media: null, lat: null, lng: null };

const messageHeader = z.object({
  id,
  conversationId: id,
  /** Its place in the conversation, from 1 with no gaps. */
  seq: z.int(),
  clientId: id,
  /** Null once the author's account is deleted, which also empties an attachment or a pin. */
  authorId: id.nullable(),
  sentAt: timestamp,
  state: withFallback(z.literal('sent'), () => 'sent'),
  /** The scam that the message resembles. Only its recipient is told. */
  caution: caution.nullable(),
  /** A narrower kind of `caution`, which has advice of its own. */
  cautionDetail: cautionDetail.optional(),
});

const emptyMessage = messageHeader.extend({
  body: z.null(),
  mediaKey: z.null(),
  media: z.null(),
  lat: z.null(),
  lng: z.null(),
});

const knownMessage = z.lazy(() =>
  z
    .discriminatedUnion('kind', [
      emptyMessage
        .extend({
          kind: z.literal('text'),
          body: z.string(),
          /** The offer or viewing that `body` describes, in its current state. */
          proposal: proposal.optional(),
          proposalEvent: proposalEvent.optional(),
        })
        .meta({ id: 'TextMessage' }),
      emptyMessage
        .extend({ kind: z.enum(attachmentKinds), mediaKey: id.nullable(), media: media.nullable() })
        .meta({ id: 'AttachmentMessage' }),
      emptyMessage
        .extend({
          kind: z.literal('location'),
          lat: z.number().nullable(),
          lng: z.number().nullable(),
        })
        .meta({ id: 'LocationMessage' }),
    ])
    .meta({ id: 'Message' }),
);

// An unknown message is kept as a placeholder, because omitting it would leave a gap in `seq`.
const message = withFallback(knownMessage, value => ({
  ...parseReply(messageHeader, value),
  ...NO_CONTENT,
  kind: 'unsupported' as const,
}));
export type Message = z.output<typeof message>;

const conversation = z.lazy(() =>
  z
    .object({
      id,
      externalChatId: id,
      adId: id,
      adKind: z.enum(adKinds),
      /** Null once the ad is deleted or hidden. */
      ad: adCard.nullable(),
      buyerId: id.nullable(),
      sellerId: id.nullable(),
      /** The other member, or null once their account is deleted. */
      partner: publicUser.nullable(),
      /** Whether the reader has blocked the partner. */
      blocked: z.boolean(),
      blockedByPartner: z.boolean().default(false),
      /** Whether a moderator has hidden the partner. */
      partnerHidden: z.boolean().default(false),
      /** Whether the reader has archived it. A new message restores it. */
      archived: z.boolean().default(false),
      /** The latest of each. No earlier one is open. */
      offer: offer.optional(),
      viewing: viewing.optional(),
      lastSeq: z.int(),
      lastMessage: message.nullable(),
      lastMessageAt: timestamp.nullable(),
      readSeq: z.int(),
      partnerReadSeq: z.int(),
      unreadCount: z.int(),
      createdAt: timestamp,
    })
    .meta({ id: 'Conversation' }),
);
export type Conversation = z.output<typeof conversation>;

const readState = z.object({ id, readSeq: z.int(), unreadCount: z.int() });

const envelope = frame('message.send', { conversationId: id, clientId: id });

export const chatFrames = {
  send: {
    type: envelope.type,
    schema: z.lazy(() =>
      z.discriminatedUnion('kind', [
        words.extend(envelope.schema.shape),
        attachment.extend(envelope.schema.shape),
        pin.extend(envelope.schema.shape),
        offerContent.extend(envelope.schema.shape),
        viewingContent.extend(envelope.schema.shape),
      ]),
    ),
  },
  read: frame('conversation.read', { conversationId: id, seq: z.int().min(1) }),

  message: frame('message.new', { message }),
  state: frame('message.state', { clientId: id, state: z.literal('sent'), seq: z.int() }),
  refused: frame('message.refused', {
    clientId: id.optional(),
    code: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    retryAfterSeconds: z.int().optional(),
  }),
  /** The reader's unread messages in all, and in the conversation where they have just changed. */
  unread: frame('unread', {
    total: z.int(),
    conversation: readState.optional(),
    /** Sent on connecting: the latest 500 conversations that have unread messages. */
    conversations: z.array(readState).optional(),
  }),
  /** The partner has read up to this message. */
  seen: frame('conversation.seen', { conversationId: id, seq: z.int() }),
  /** It has changed without a message, so it should be fetched again. */
  changed: frame('conversation.changed', { conversationId: id }),
};

const conversationFilters = ['all', 'buying', 'selling', 'unread', 'archived'] as const;
export type ConversationFilter = (typeof conversationFilters)[number];

export const chatEndpoints = {
  start: endpoint({
    method: 'POST',
    path: '/conversations',
    summary: 'Start a conversation about an ad, or find the one already started',
    access: 'member',
    body: z.object({ adId: id }),
    reply: conversation,
  }),
  list: endpoint({
    method: 'GET',
    path: '/conversations',
    summary: 'Conversations, the last written to first',
    access: 'account',
    query: pageQuery.extend({
      filter: z.enum(conversationFilters).default('all'),
      adId: id.describe('Only the conversations about this ad, archived or not.').optional(),
      q: text(limits.nameLength)
        .describe('Words of a name, an ad or a recent message, archived or not.')
        .optional(),
      sort: z
        .enum(['latest', 'offer'])
        .default('latest')
        .describe('`offer` groups by ad, with the accepted offer and then the highest first.'),
    }),
    reply: listOf(conversation),
  }),
  get: endpoint({
    method: 'GET',
    path: '/conversations/:id',
    summary: 'One conversation',
    access: 'account',
    reply: conversation,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/conversations/:id',
    summary: 'Archive a conversation for yourself, or restore it',
    access: 'account',
    body: z.object({ archived: z.boolean() }),
    reply: conversation,
  }),
  messages: endpoint({
    method: 'GET',
    path: '/conversations/:id/messages',
    summary: 'Messages, newest first',
    access: 'account',
    query: pageQuery,
    reply: listOf(message),
  }),
  attachments: endpoint({
    method: 'GET',
    path: '/conversations/:id/attachments',
    summary: 'Messages by their seq, with newly signed addresses',
    access: 'account',
    query: z.object({ seqs: jsonParam(z.array(z.int()).max(ATTACHMENTS_AT_ONCE)) }),
    reply: z.object({ items: z.array(message) }),
  }),
  blocks: endpoint({
    method: 'GET',
    path: '/blocks',
    summary: 'Blocked people, the latest first',
    access: 'account',
    query: pageQuery,
    reply: listOf(publicUser),
  }),
  block: endpoint({
    method: 'PUT',
    path: '/blocks/:userId',
    summary: 'Block a person in all chats',
    access: 'account',
  }),
  unblock: endpoint({
    method: 'DELETE',
    path: '/blocks/:userId',
    summary: 'Lift a block',
    access: 'account',
  }),
};
