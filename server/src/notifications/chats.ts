import { SECOND } from '@sikka/contract/time';
import { onEvent, type Listener } from '../core/events';
import type { Context } from '../feature';
import type { Inbox } from './inbox';
import type { Notify } from './notice';

const TIME_TO_READ = 2 * SECOND;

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
export function announceChats(context: Context, inbox: Inbox, notify: Notify): Listener[] {
  const { db, jobs, now } = context;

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

  /** Returns false if no recipient was due. */
  function notifyNextRecipient() {
    const untold = nextUntold();
    if (!untold) return false;
    const { conversationId, userId, senderId, seq } = untold;
    if (senderId) notify(userId, { kind: 'chat', conversationId, senderId, seq });
    settle(conversationId, userId);
    return true;
  }

  jobs.schedule({
    name: 'notify chat recipients',
    intervalMs: SECOND,
    // This job is busiest when chat is, and each of its batches delays live messages.
    timeBudgetMs: 2,
    runBatch: batch => batch.runSteps(notifyNextRecipient),
  });

  return [
    onEvent('messageSent', ({ conversationId, recipientId, seq }) =>
      db.run(
        'INSERT INTO untold_messages VALUES (?, ?, ?, ?) ON CONFLICT DO UPDATE SET seq = excluded.seq',
        [conversationId, recipientId, seq, now() + TIME_TO_READ],
      ),
    ),

    onEvent('conversationRead', ({ conversationId, userId }) => {
      // A newer message may have crossed the receipt on its way.
      if (unreadCount(conversationId, userId) > 0) return;
      settle(conversationId, userId);
      inbox.dropChat(userId, conversationId);
    }),
  ];
}
