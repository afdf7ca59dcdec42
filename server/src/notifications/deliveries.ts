import { MINUTE, SECOND } from '@sikka/contract/time';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Core } from '../core/core';
import type { Batch } from '../core/jobs';
import type { Inbox } from './inbox';

const SEND_TIMEOUT_MS = 30 * SECOND;
/** The delay doubles from a minute, so the last retry comes after about 17 hours. */
const MAX_RETRIES = 10;

/** One push or e-mail, and the rows of `deliveries` that it covers. */
export interface Dispatch {
  deliveryNums: number[];
  send(): Promise<void>;
  /** Runs in the transaction that records the attempt. */
  onSettled?(): void;
}

/** Omits the notifications that were read, or whose ad went off sale, since they were queued. */
export const listDeliverable = (inbox: Inbox, notificationNums: number[]) =>
  inbox
    .byNums(notificationNums)
    .filter(
      ({ isImportant, notification: { read, ad } }) =>
        !read && (isImportant || !ad || ad.status === 'active'),
    );

/** Each channel has its own job, so neither delays the other. Returns the job's trigger. */
export function scheduleDeliveries(
  { db, jobs, log, now }: Core,
  channel: 'push' | 'mail',
  listDueDispatches: (batch: Batch) => Dispatch[],
) {
  function recordAttempt(dispatch: Dispatch, isSent: boolean) {
    for (const num of dispatch.deliveryNums) {
      if (isSent) db.run('DELETE FROM deliveries WHERE num = ?', num);
      else scheduleRetry(num);
    }
    dispatch.onSettled?.();
  }

  function scheduleRetry(deliveryNum: number) {
    db.run('DELETE FROM deliveries WHERE num = ? AND failures >= ?', deliveryNum, MAX_RETRIES);
    db.run(
      'UPDATE deliveries SET failures = failures + 1, dueAt = ? + (? << failures) WHERE num = ?',
      [now(), MINUTE, deliveryNum],
    );
  }

  /** Returns the dispatches that were sent before the timeout. */
  async function sendAll(dispatches: Dispatch[]) {
    const sent = new Set<Dispatch>();
    const attempts = dispatches.map(async dispatch => {
      try {
        await dispatch.send();
        sent.add(dispatch);
      } catch (error) {
        // Not the whole error, which can hold the address or the token.
        const { name, code } = Object(error) as NodeJS.ErrnoException;
        log.warn({ channel, error: name, code }, 'notification not sent');
      }
    });
    await Promise.race([Promise.all(attempts), sleep(SEND_TIMEOUT_MS, undefined, { ref: false })]);
    return sent;
  }

  return jobs.schedule({
    name: `send notifications by ${channel}`,
    intervalMs: MINUTE / 2,
    async runBatch(batch) {
      const dispatches = listDueDispatches(batch);
      if (dispatches.length === 0) return false;
      const sent = await sendAll(dispatches);
      db.transaction(() => {
        for (const dispatch of dispatches) recordAttempt(dispatch, sent.has(dispatch));
      });
      return true;
    },
  });
}
