import { HOUR, MINUTE } from '@sikka/contract/time';
import type { Context } from '../feature';
import { composeMail } from './composeMail';
import { listDeliverable, scheduleDeliveries, type Dispatch } from './deliveries';
import type { Inbox } from './inbox';
import type { KindPolicy } from './kinds';
import { getMailSwitchName, getSwitches } from './switches';
import { getUnsubscribeUrl } from './unsubscribe';

const MAX_CONCURRENT_MAILS = 5;
/** The minimum time between two e-mails to a user. What arrives meanwhile shares the next one. */
const MAIL_INTERVALS_MS = { importantEmail: 5 * MINUTE, email: HOUR };

interface MailGroup {
  userId: string;
  isImportant: 0 | 1;
}

/** Returns a function that adds a notification to the user's next e-mail of its importance. */
export function createMailQueue(context: Context, inbox: Inbox) {
  const { db, mailer, settings, now } = context;

  async function sendMail({ userId, isImportant }: MailGroup, notificationNums: number[]) {
    const switchName = getMailSwitchName(isImportant === 1);
    if (!getSwitches(context, userId)[switchName]) return;
    const entries = listDeliverable(inbox, notificationNums).sort((a, b) => b.num - a.num);
    const [newest, ...older] = entries;
    if (!newest) return;
    const mail = composeMail([newest.notification, ...older.map(entry => entry.notification)], {
      language: newest.language,
      publicUrl: settings.publicUrl,
      unsubscribeUrl: getUnsubscribeUrl(context, userId, switchName),
    });
    await mailer.send({ ...mail, to: newest.email });
  }

  function createDispatch(group: MailGroup): Dispatch {
    const deliveries = db.all<{ num: number; notificationNum: number }>(
      `SELECT deliveries.num, notificationNum FROM notifications
       CROSS JOIN deliveries ON notificationNum = notifications.num AND token IS NULL
       WHERE userId = :userId AND isImportant = :isImportant AND dueAt <= :now`,
      { ...group, now: now() },
    );
    const notificationNums = deliveries.map(delivery => delivery.notificationNum);
    return {
      deliveryNums: deliveries.map(delivery => delivery.num),
      send: () => sendMail(group, notificationNums),
    };
  }

  const listDueGroups = () =>
    db.all<MailGroup>(
      `SELECT DISTINCT userId, isImportant
       FROM deliveries CROSS JOIN notifications ON notifications.num = notificationNum
       WHERE channel = 'mail' AND dueAt <= ? ORDER BY dueAt LIMIT ${MAX_CONCURRENT_MAILS}`,
      now(),
    );

  const triggerJob = scheduleDeliveries(context, 'mail', () => listDueGroups().map(createDispatch));

  /** Returns the due time of the user's pending e-mail, or schedules the next one. */
  function reserveDueTime(userId: string, { isImportant, mailDelayMs = 0 }: KindPolicy) {
    const key = [userId, Number(isImportant)];
    const earliestDueAt = now() + mailDelayMs;
    const lastDueAt = db.number(
      'SELECT dueAt FROM mail_schedule WHERE userId = ? AND isImportant = ?',
      key,
    );
    if (lastDueAt > earliestDueAt) return lastDueAt;

    const intervalMs = MAIL_INTERVALS_MS[getMailSwitchName(isImportant)];
    const dueAt = Math.max(earliestDueAt, lastDueAt + intervalMs);
    db.run('REPLACE INTO mail_schedule VALUES (?, ?, ?)', key, dueAt);
    return dueAt;
  }

  return function queueMail(userId: string, notificationNum: number, policy: KindPolicy) {
    db.run(`INSERT INTO deliveries (notificationNum, channel, dueAt) VALUES (?, 'mail', ?)`, [
      notificationNum,
      reserveDueTime(userId, policy),
    ]);
    void triggerJob();
  };
}
