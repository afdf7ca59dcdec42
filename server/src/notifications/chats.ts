import { SECOND } from '@sikka/contract/time';
import { setImmediate } from 'node:timers/promises';
import type { Listeners } from '../core/events';
import { slicedChore, type SliceSchedule } from '../core/slicedChore';
import type { Context } from '../feature';
import type { Inbox } from './inbox';
import type { Notify } from './notice';

const TIME_TO_READ = 2 * SECOND;
/** This job is busiest when chat is, and each of its slices delays a batch of live messages. */
const SHORT_SLICE_SCHEDULE: SliceSchedule = { sliceMs: 2, waitForNextSlice: setImmediate };

interface Untold {
  conversationId: string;
  userId: string;
  seq: number;
  /** Null once either member has deleted their account. */
  senderId: string | null;
}

/**
 * A message costs one small write. Most are read within moments and never become a notification,
 * and a burst of the others becomes one.
 */
export function announceChats(context: Context, inbox: Inbox, notify: Notify): Listeners {
  const { db, now } = context;

  const settle = (conversationId: string, userId: string) =>
    db.run('DELETE FROM untold_messages WHERE conversationId = ? AND userId = ?', [
      conversationId,
      userId,
    ]);

  const unreadCount = (conversationId: string, userId: string) =>
    db.number('SELECT unreadCount FROM memberships WHERE id = ? AND userId = ?', [
      conversationId,
      userId,
    ]);

  const nextUntold = () =>
    db.get<Untold>(
      `SELECT untold_messages.*,
         CASE userId WHEN buyerId THEN sellerId WHEN sellerId THEN buyerId END AS senderId
       FROM untold_messages LEFT JOIN conversations ON id = conversationId
       WHERE dueAt <= ? LIMIT 1`,
      now(),
    );

  function* notifyRecipients() {
    for (let untold = nextUntold(); untold; untold = nextUntold()) {
      const { conversationId, userId, senderId, seq } = untold;
      if (senderId) notify(userId, { kind: 'chat', conversationId, senderId, seq });
      yield settle(conversationId, userId);
    }
  }

  slicedChore(context, SECOND, 'notify chat recipients', notifyRecipients, SHORT_SLICE_SCHEDULE);

  return {
    messageSent: ({ conversationId, recipientId, seq }) =>
      db.run(
        'INSERT INTO untold_messages VALUES (?, ?, ?, ?) ON CONFLICT DO UPDATE SET seq = excluded.seq',
        [conversationId, recipientId, seq, now() + TIME_TO_READ],
      ),

    conversationRead({ conversationId, userId }) {
      // A newer message may have crossed the receipt on its way.
      if (unreadCount(conversationId, userId) > 0) return;
      settle(conversationId, userId);
      inbox.dropChat(userId, conversationId);
    },

    accountDeleting: ({ user }) => db.run('DELETE FROM untold_messages WHERE userId = ?', user.id),
  };
}
