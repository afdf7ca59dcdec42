import { notificationFrames } from '@sikka/contract/notifications';
import { DAY, HOUR } from '@sikka/contract/time';
import { randomUUID } from 'node:crypto';
import type { Context } from '../feature';
import { trimInbox } from './eviction';
import type { Inbox } from './inbox';
import { kindPolicies } from './kinds';
import { createMailQueue } from './mailQueue';
import type { Notice, Notify } from './notice';
import { createPushQueue } from './pushQueue';
import { getMailSwitchName, getSwitches } from './switches';

const KEPT_FOR = 60 * DAY;

/** Makes the function that puts a notice in an inbox, and sends it on by socket, push and mail. */
export function createNotify(context: Context, inbox: Inbox): Notify {
  const { db, jobs, live, now } = context;
  const queuePushes = createPushQueue(context, inbox);
  const queueMail = createMailQueue(context, inbox);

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
  function store(userId: string, notice: Notice, isImportant: boolean) {
    const id = randomUUID();
    const stored = db.one<{ num: number; id: string }>(
      `INSERT INTO notifications (id, userId, notice, isImportant, createdAt) VALUES (?, ?, ?, ?, ?)
       ON CONFLICT DO UPDATE SET num = (SELECT max(num) + 1 FROM notifications),
         notice = excluded.notice, createdAt = excluded.createdAt, isRead = 0
       RETURNING num, id`,
      [id, userId, JSON.stringify(notice), Number(isImportant), now()],
    );
    return { num: stored.num, isNew: stored.id === id };
  }

  return (userId, notice) => {
    const { switchName, isImportant } = kindPolicies[notice.kind];
    const switches = getSwitches(context, userId);
    if (switchName && !switches[switchName]) return false;

    const { num, isNew } = store(userId, notice, isImportant);
    trimInbox(db, userId);
    queuePushes(userId, num, isImportant);
    if (isNew && switches[getMailSwitchName(isImportant)]) queueMail(userId, num, isImportant);
    for (const { notification } of live.isConnected(userId) ? inbox.byNums([num]) : []) {
      live.send(userId, notificationFrames.arrived, { notification });
    }
    return true;
  };
}
