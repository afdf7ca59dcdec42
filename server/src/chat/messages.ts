import { chatFrames, type Message, type MessageContent } from '@sikka/contract/chat';
import { MB } from '@sikka/contract/limits';
import type { Proposal, ProposalEvent } from '@sikka/contract/proposals';
import { DAY } from '@sikka/contract/time';
import { requireAccess, type AccessFields } from '../accounts/access';
import type { UserRow } from '../accounts/userRow';
import { LimitRefusal, Refusal, unauthorized } from '../core/errors';
import { createQuota } from '../core/quota';
import type { Context } from '../feature';
import type { Blocks } from './blocks';
import type { Conversations } from './conversations';
import { presentMessage } from './present';
import type { MemberState, MessageRow } from './rows';

const STORAGE_RATE = { limit: 5 * MB, windowMs: DAY };
/** A message's row and index entries, without its text. */
const MESSAGE_OVERHEAD_BYTES = 250;

export interface Envelope {
  conversationId: string;
  clientId: string;
}

/** A member who may write the next message of a conversation. */
export interface Sender {
  conversationId: string;
  authorId: string;
  authorMailbox: string;
  recipientId: string;
  membership: MemberState;
}

type NewMessage = MessageContent & {
  clientId: string;
  proposal?: Proposal;
  proposalEvent?: ProposalEvent;
};

export type Messages = ReturnType<typeof createMessages>;

export function createMessages(context: Context, conversations: Conversations, blocks: Blocks) {
  const { db, media, live, events, now } = context;
  const storageQuota = createQuota(context, STORAGE_RATE);

  function requireStorageQuota(sent: NewMessage, mailbox: string) {
    const bytes = MESSAGE_OVERHEAD_BYTES + ('body' in sent ? Buffer.byteLength(sent.body) : 0);
    const retryAfterMs = storageQuota.consume(mailbox, bytes);
    if (retryAfterMs === 0) return;
    const message = `A mailbox sends up to ${STORAGE_RATE.limit / MB} MB of messages a day.`;
    throw new LimitRefusal(retryAfterMs, 'tooManyMessages', message);
  }

  /** Both members get the same frame, unless it has a caution, which only the recipient sees. */
  function sendToMembers(message: Message, authorId: string, recipientId: string) {
    if (message.caution) {
      live.send(authorId, chatFrames.message, {
        message: { ...message, caution: null, cautionDetail: undefined },
      });
      live.send(recipientId, chatFrames.message, { message });
    } else {
      live.sendToAll([authorId, recipientId], chatFrames.message, { message });
    }
  }

  function requireSender(conversationId: string, authorId: string): Sender {
    // A socket outlasts its sign-in's checks, and a moderator may have acted since.
    const author = db.get<AccessFields & Pick<UserRow, 'id' | 'mailbox'>>(
      `SELECT id, mailbox, role, hiddenReason, displayName, termsAcceptedAt
       FROM existing_users WHERE id = ?`,
      authorId,
    );
    if (!author) throw unauthorized();
    requireAccess('member', author);
    const membership = conversations.getMemberState(conversationId, authorId);
    const recipientId = membership.partnerId;
    if (!recipientId) throw new Refusal(410, 'partnerGone', 'The other account has been deleted.');
    if (db.get('SELECT 1 FROM users WHERE id = ? AND hiddenReason IS NOT NULL', recipientId)) {
      throw new Refusal(403, 'partnerHidden', 'A moderator has hidden the other account.');
    }
    blocks.requireNone(author, recipientId);
    return { conversationId, authorId, authorMailbox: author.mailbox, recipientId, membership };
  }

  /** The message that an earlier attempt with this `clientId` stored. */
  function findDuplicate({ conversationId, clientId }: Envelope, authorId: string) {
    const duplicate = db.get<MessageRow>(
      'SELECT * FROM messages WHERE authorId = ? AND clientId = ?',
      authorId,
      clientId,
    );
    if (duplicate && duplicate.conversationId !== conversationId) throw createClientIdError();
    return duplicate;
  }

  /** Stores a message, sends it to both members, and returns its `seq`. Call it in a transaction. */
  function storeMessage(sender: Sender, sent: NewMessage) {
    const { conversationId, authorId, recipientId, membership } = sender;
    const { clientId, proposal } = sent;
    requireStorageQuota(sent, sender.authorMailbox);

    const file =
      'mediaKey' in sent
        ? media.attach(
            { id: conversationId, ownerId: authorId, purpose: 'chat', isPublic: false },
            sent.mediaKey,
          )
        : undefined;
    const row: MessageRow = {
      conversationId,
      seq: membership.lastSeq + 1,
      authorId,
      clientId,
      // Content decides what a file is, whatever its sender calls it.
      kind: file?.kind ?? sent.kind,
      sentAt: now(),
      mediaKey: file?.key ?? null,
      lat: 'lat' in sent ? sent.lat : null,
      lng: 'lng' in sent ? sent.lng : null,
      body: 'body' in sent ? sent.body : null,
      proposalId: proposal?.id ?? null,
      proposalEvent: sent.proposalEvent ?? null,
    };
    const { seq, kind, sentAt, mediaKey, lat, lng, body, proposalId, proposalEvent } = row;
    db.run(
      `INSERT INTO messages (conversationId, seq, authorId, clientId, kind, sentAt, mediaKey, lat,
         lng, body, proposalId, proposalEvent) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      [conversationId, seq, authorId, clientId, kind, sentAt, mediaKey, lat, lng, body],
      [proposalId, proposalEvent],
    );

    const message = presentMessage(context, row, { file, proposal }, recipientId);
    sendToMembers(message, authorId, recipientId);
    if (proposalEvent === 'autoDeclined') {
      conversations.advanceSilently(conversationId);
    } else {
      conversations.advance(conversationId, membership, recipientId);
      events.emit('messageSent', { conversationId, seq, authorId, recipientId, kind, body });
    }
    return seq;
  }

  return { requireSender, findDuplicate, storeMessage };
}

export const createClientIdError = () =>
  new Refusal(409, 'clientIdUsed', 'Another message of yours has this clientId.');
