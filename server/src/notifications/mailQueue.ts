import { HOUR, MINUTE } from '@sikka/contract/time';
import type { Batch } from '../core/jobs';
import type { Context } from '../feature';
import { composeMail } from './composeMail';
import { listDeliverable, scheduleDeliveries, type Dispatch } from './deliveries';
import type { Inbox } from './inbox';
import { getMailSwitchName, getSwitches } from './switches';
import { getUnsubscribeUrl } from './unsubscribe';

const MAX_CONCURRENT_MAILS = 5;

/**
 * A notification that is read within `delayMs` is not e-mailed. `intervalMs` is the minimum time
 * between two e-mails to a user; what arrives meanwhile shares the next one.
 */
const MAIL_TIMINGS = {
  importantEmail: { delayMs: 5 * MINUTE, intervalMs: 5 * MINUTE },
  email: { delayMs: 0, intervalMs: HOUR },
};

interface MailGroup {
  userId: string;
  isImportant: 0 | 1;
}

/** Returns a function that adds a notification to the user's next e-mail of its importance. */
export function createMailQueue(context: Context, inbox: Inbox) {
  const { db, mailer, settings, now } = context;

  /** Returns undefined if nothing is left to send. */
  function buildMail({ userId, isImportant }: MailGroup, notificationNums: number[]) {
    const switchName = getMailSwitchName(isImportant === 1);
    if (!getSwitches(context, userId)[switchName]) return undefined;
    const entries = listDeliverable(inbox, notificationNums).sort((a, b) => b.num - a.num);
    const [newest, ...older] = entries;
    if (!newest) return undefined;
    const mail = composeMail([newest.notification, ...older.map(entry => entry.notification)], {
      language: newest.language,
      publicUrl: settings.publicUrl,
      unsubscribeUrl: getUnsubscribeUrl(context, userId, switchName),
    });
    return { ...mail, to: newest.email };
  }

  function createDispatch(group: MailGroup): Dispatch {
    const deliveries = db.all<{ num: number; notificationNum: number }>(
      `SELECT deliveries.num, notificationNum FROM notifications
       CROSS JOIN deliveries ON notificationNum = notifications.num AND token IS NULL
       WHERE userId = :userId AND isImportant = :isImportant AND dueAt <= :now`,
      { ...group, now: now() },
    );
    const notificationNums = deliveries.map(delivery => delivery.notificationNum);
    const mail = buildMail(group, notificationNums);
    return {
      deliveryNums: deliveries.map(delivery => delivery.num),
      async send() {
        if (mail) await mailer.send(mail);
      },
    };
  }

  function listDueMails(batch: Batch) {
    const groups = db.all<MailGroup>(
      `SELECT DISTINCT userId, isImportant
       FROM deliveries CROSS JOIN notifications ON notifications.num = notificationNum
       WHERE channel = 'mail' AND dueAt <= ? ORDER BY dueAt LIMIT ${MAX_CONCURRENT_MAILS}`,
      now(),
    );
    const dispatches: Dispatch[] = [];
    for (const group of groups) {
      dispatches.push(createDispatch(group));
      if (!batch.hasTime()) break;
    }
    return dispatches;
  }

  const triggerJob = scheduleDeliveries(context, 'mail', listDueMails);

  /** Returns the due time of the user's pending e-mail, or schedules the next one. */
  function reserveDueTime(userId: string, isImportant: boolean) {
    const { delayMs, intervalMs } = MAIL_TIMINGS[getMailSwitchName(isImportant)];
    const key = [userId, Number(isImportant)];
    const earliestDueAt = now() + delayMs;
    const lastDueAt = db.number(
      'SELECT dueAt FROM mail_schedule WHERE userId = ? AND isImportant = ?',
      key,
    );
    if (lastDueAt > earliestDueAt) return lastDueAt;

    const dueAt = Math.max(earliestDueAt, lastDueAt + intervalMs);
    db.run('REPLACE INTO mail_schedule VALUES (?, ?, ?)', key, dueAt);
    return dueAt;
  }

  return function queueMail(userId: string, notificationNum: number, isImportant: boolean) {
    db.run(`INSERT INTO deliveries (notificationNum, channel, dueAt) VALUES (?, 'mail', ?)`, [
      notificationNum,
      reserveDueTime(userId, isImportant),
    ]);
    void triggerJob();
  };
}
