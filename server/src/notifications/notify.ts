import { notificationFrames } from '@sikka/contract/notifications';
import { DAY, HOUR } from '@sikka/contract/time';
import { randomUUID } from 'node:crypto';
import type { Context } from '../feature';
import { createDeliveries } from './deliveries';
import type { Inbox } from './inbox';
import type { Notice, Notify } from './notice';
import { allows, switchesOf } from './switches';

const KEPT_PER_USER = 300;
const KEPT_FOR = 60 * DAY;

/** Makes the function that puts a notice in an inbox, and sends it on by socket, push and mail. */
export function createNotify(context: Context, inbox: Inbox): Notify {
  const { db, jobs, live, now } = context;
  const deliveries = createDeliveries(context, inbox);

  const forgetSomeOld = () =>
    db.run(
      `DELETE FROM notifications
       WHERE num IN (SELECT num FROM notifications WHERE createdAt < ? LIMIT 100)`,
      now() - KEPT_FOR,
    );

  jobs.schedule({
    name: 'delete old notifications',
    intervalMs: HOUR,
    runBatch: batch => batch.runSteps(() => forgetSomeOld().changes > 0),
  });

  /** A chat has one entry, which each new message brings back to the top. */
  function store(userId: string, notice: Notice) {
    const id = randomUUID();
    const stored = db.one<{ num: number; id: string }>(
      `INSERT INTO notifications (id, userId, notice, createdAt) VALUES (?, ?, ?, ?)
       ON CONFLICT DO UPDATE SET num = (SELECT max(num) + 1 FROM notifications),
         notice = excluded.notice, createdAt = excluded.createdAt, isRead = 0
       RETURNING num, id`,
      [id, userId, JSON.stringify(notice), now()],
    );
    db.run(
      `DELETE FROM notifications WHERE num = (SELECT num FROM notifications WHERE userId = ?
         ORDER BY num DESC LIMIT 1 OFFSET ${KEPT_PER_USER})`,
      userId,
    );
    return { num: stored.num, isNew: stored.id === id };
  }

  return (userId, notice) => {
    const switches = switchesOf(db, userId);
    if (!allows(switches, notice)) return false;

    const { num, isNew } = store(userId, notice);
    deliveries.queuePushes(num, notice, userId);
    if (switches.email && isNew) deliveries.queueMail(num, notice);
    for (const { notification } of live.isConnected(userId) ? inbox.byNums([num]) : []) {
      live.send(userId, notificationFrames.arrived, { notification });
    }
    return true;
  };
}
