import { MINUTE, SECOND } from '@sikka/contract/time';
import { setTimeout as pause } from 'node:timers/promises';
import type { Context } from '../feature';
import type { Inbox } from './inbox';
import type { Notice } from './notice';
import { phrases } from './phrases';
import { switchesOf } from './switches';

const AT_ONCE = { push: 100, mail: 5 };
const PATIENCE = 30 * SECOND;
/** The wait doubles from a minute, so the last of these comes after about 17 hours. */
const RETRIES = 10;
/** A chat that is read within this time is not mailed. */
const CHAT_MAIL_DELAY = 5 * MINUTE;

interface Delivery {
  num: number;
  notificationNum: number;
  failures: number;
  /** The device, for a push. */
  token: string;
  platform: string;
}

type Entry = ReturnType<Inbox['byNums']>[number];
type Send = (entry: Entry, delivery: Delivery) => Promise<void>;

const isStillNews = ({ notification: { read, kind, ad } }: Entry) =>
  !read && (kind === 'moderation' || !ad || ad.status === 'active');

/** Sends pushes and mails from a queue in SQL. Each has its own job, so neither holds up the other. */
export function createDeliveries(context: Context, inbox: Inbox) {
  const { db, jobs, log, mailer, push, settings, now } = context;

  function settle({ num, failures }: Delivery, failed: boolean) {
    if (failed && failures < RETRIES) {
      const dueAt = now() + MINUTE * 2 ** failures;
      db.run('UPDATE deliveries SET failures = failures + 1, dueAt = ? WHERE num = ?', dueAt, num);
    } else db.run('DELETE FROM deliveries WHERE num = ?', num);
  }

  function openChannel(channel: keyof typeof AT_ONCE, send: Send) {
    const due = () =>
      db.all<Delivery>(
        `SELECT deliveries.*, platform FROM deliveries LEFT JOIN push_tokens USING (token)
         WHERE channel = ? AND dueAt <= ? ORDER BY dueAt LIMIT ?`,
        [channel, now(), AT_ONCE[channel]],
      );

    async function sendAll(batch: Delivery[]) {
      const entries = inbox.byNums(batch.map(each => each.notificationNum)).filter(isStillNews);
      const unsent = new Set(batch);
      const attempts = batch.map(async delivery => {
        const entry = entries.find(({ num }) => num === delivery.notificationNum);
        try {
          if (entry) await send(entry, delivery);
          unsent.delete(delivery);
        } catch (error) {
          // Not the whole error, which can hold the address or the token.
          const { name, code } = Object(error) as NodeJS.ErrnoException;
          log.warn({ channel, error: name, code }, 'notification not sent');
        }
      });
      await Promise.race([Promise.all(attempts), pause(PATIENCE, undefined, { ref: false })]);
      db.transaction(() => batch.forEach(delivery => settle(delivery, unsent.has(delivery))));
    }

    return jobs.schedule({
      name: `send notifications by ${channel}`,
      intervalMs: MINUTE / 2,
      async runBatch() {
        const deliveries = due();
        if (deliveries.length > 0) await sendAll(deliveries);
        return deliveries.length > 0;
      },
    });
  }

  const wakePush = openChannel('push', async ({ notification }, { token, platform }) => {
    const { id, title, body, link } = notification;
    await push?.send({ token, platform }, { id, title, body, link });
  });

  const wakeMail = openChannel('mail', async ({ userId, email, language, notification }) => {
    if (!switchesOf(db, userId).email) return;
    const { title, body, link, ad } = notification;
    // Mail apps open only web links, and only a public ad has a page.
    const address = ad?.status === 'active' ? `${settings.publicUrl}/a/${ad.id}` : link;
    const text = [body, address, phrases[language].mailFooter].join('\n\n');
    await mailer.send({ to: email, subject: title, text });
  });

  return {
    queuePushes(notificationNum: number, { kind }: Notice, userId: string) {
      if (!push) return;
      // Someone is waiting for an answer to a chat, so it goes before any backlog.
      const dueAt = kind === 'chat' ? 0 : now();
      db.run(
        `REPLACE INTO deliveries (notificationNum, channel, token, dueAt)
         SELECT ?, 'push', token, ? FROM push_tokens WHERE userId = ?`,
        [notificationNum, dueAt, userId],
      );
      void wakePush();
    },

    queueMail(notificationNum: number, { kind }: Notice) {
      db.run(`INSERT INTO deliveries (notificationNum, channel, dueAt) VALUES (?, 'mail', ?)`, [
        notificationNum,
        now() + (kind === 'chat' ? CHAT_MAIL_DELAY : 0),
      ]);
      void wakeMail();
    },
  };
}
