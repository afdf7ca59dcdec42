import type { Context } from '../feature';
import { listDeliverable, scheduleDeliveries, type Dispatch } from './deliveries';
import { trimInbox } from './eviction';
import type { Inbox } from './inbox';

const MAX_CONCURRENT_PUSHES = 100;

interface DuePush {
  num: number;
  notificationNum: number;
  userId: string;
  token: string;
  platform: string;
}

/** Returns a function that queues one push of a notification for each of the user's devices. */
export function createPushQueue(context: Context, inbox: Inbox) {
  const { db, push, now } = context;

  function listDuePushes(): Dispatch[] {
    const duePushes = db.all<DuePush>(
      `SELECT num, notificationNum, userId, token, platform
       FROM deliveries CROSS JOIN push_tokens USING (token)
       WHERE channel = 'push' AND dueAt <= ? ORDER BY dueAt LIMIT ${MAX_CONCURRENT_PUSHES}`,
      now(),
    );
    const notificationNums = duePushes.map(duePush => duePush.notificationNum);
    const entries = listDeliverable(inbox, notificationNums);

    return duePushes.map(({ num, notificationNum, userId, token, platform }) => ({
      deliveryNums: [num],
      async send() {
        const entry = entries.find(candidate => candidate.num === notificationNum);
        if (!entry) return;
        const { id, title, body, link } = entry.notification;
        await push?.send({ token, platform }, { id, title, body, link });
      },
      onSettled: () => trimInbox(db, userId),
    }));
  }

  const triggerJob = scheduleDeliveries(context, 'push', listDuePushes);

  return function queuePushes(userId: string, notificationNum: number, isImportant: boolean) {
    if (!push) return;
    db.run(
      `REPLACE INTO deliveries (notificationNum, channel, token, dueAt)
       SELECT ?, 'push', token, ? FROM push_tokens WHERE userId = ?`,
      // A due time of 0 sorts before any backlog.
      [notificationNum, isImportant ? 0 : now(), userId],
    );
    void triggerJob();
  };
}
