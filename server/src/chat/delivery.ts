import { chatFrames, type Message } from '@sikka/contract/chat';
import { MB } from '@sikka/contract/limits';
import type { Frame } from '@sikka/contract/live';
import { DAY } from '@sikka/contract/time';
import { requireAccess, type AccessFields } from '../accounts/access';
import { Refusal } from '../core/errors';
import { createQuota } from '../core/quota';
import type { Context } from '../feature';
import type { Connection } from '../live/frameHandler';
import type { Blocks } from './blocks';
import type { Conversations } from './conversations';
import { presentMessage, presentMessages } from './present';
import type { MessageRow } from './rows';

const STORAGE_RATE = { limit: 5 * MB, windowMs: DAY };
/** A message's row and index entries, without its text. */
const MESSAGE_OVERHEAD_BYTES = 250;

type Sent = Frame<typeof chatFrames.send>;

/** Makes the function that stores a message and tells both members. Call it in a transaction. */
export function createDelivery(context: Context, conversations: Conversations, blocks: Blocks) {
  const { db, media, live, events, now } = context;
  const storageQuota = createQuota(context, STORAGE_RATE);

  function requireStorageQuota(sent: Sent, authorId: string) {
    const bytes = MESSAGE_OVERHEAD_BYTES + ('body' in sent ? Buffer.byteLength(sent.body) : 0);
    if (storageQuota.tryConsume(authorId, bytes)) return;
    const message = `An account sends up to ${STORAGE_RATE.limit / MB} MB of messages a day.`;
    throw new Refusal(429, 'tooManyMessages', message);
  }

  /** Both members get the same frame, unless it has a caution, which only the recipient sees. */
  function sendToMembers(message: Message, authorId: string, recipientId: string) {
    if (message.caution) {
      live.send(authorId, chatFrames.message, { message: { ...message, caution: null } });
      live.send(recipientId, chatFrames.message, { message });
    } else {
      live.sendToAll([authorId, recipientId], chatFrames.message, { message });
    }
  }

  function store(sent: Sent, authorId: string) {
    // A socket outlasts its sign-in's checks, and a moderator may have acted since.
    const author = db.get<AccessFields>(
      'SELECT role, hiddenReason, displayName, termsAcceptedAt FROM existing_users WHERE id = ?',
      authorId,
    );
    requireAccess('member', author);
    const { conversationId, clientId } = sent;
    const membership = conversations.getMemberState(conversationId, authorId);
    const recipientId = membership.partnerId;
    if (!recipientId) throw new Refusal(410, 'partnerGone', 'The other account has been deleted.');
    if (db.get('SELECT 1 FROM users WHERE id = ? AND hiddenReason IS NOT NULL', recipientId)) {
      throw new Refusal(403, 'partnerHidden', 'A moderator has hidden the other account.');
    }
    blocks.requireNone(authorId, recipientId);
    requireStorageQuota(sent, authorId);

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
    };
    const { seq, kind, sentAt, mediaKey, lat, lng, body } = row;
    db.run(
      `INSERT INTO messages (conversationId, seq, authorId, clientId, kind, sentAt, mediaKey, lat,
         lng, body) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      [conversationId, seq, authorId, clientId, kind, sentAt, mediaKey, lat, lng, body],
    );

    sendToMembers(presentMessage(context, row, file, recipientId), authorId, recipientId);
    conversations.advance(conversationId, membership, recipientId);
    events.emit('messageSent', { conversationId, seq, authorId, recipientId, kind, body });
    return seq;
  }

  /** The sender never heard of its first attempt, so it alone is told again. */
  function repeat(known: MessageRow, sent: Sent, from: Connection) {
    if (known.conversationId !== sent.conversationId) {
      throw new Refusal(409, 'clientIdUsed', 'Another message of yours has this clientId.');
    }
    for (const message of presentMessages(context, [known], from.userId)) {
      db.afterCommit(() => from.send(chatFrames.message, { message }));
    }
    return known.seq;
  }

  return (sent: Sent, from: Connection) => {
    const { clientId } = sent;
    const known = db.get<MessageRow>(
      'SELECT * FROM messages WHERE authorId = ? AND clientId = ?',
      from.userId,
      clientId,
    );
    const seq = known ? repeat(known, sent, from) : store(sent, from.userId);
    db.afterCommit(() => from.send(chatFrames.state, { clientId, state: 'sent', seq }));
  };
}
