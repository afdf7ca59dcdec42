import { DAY, HOUR, MINUTE } from '@sikka/contract/time';
import type { Core } from '../core/core';
import { keyedHash } from '../core/secrets';
import { getMailbox } from './mailbox';

/** Each limit is for one mailbox. The lower one keeps a single client from using up the higher. */
const LIMITS = {
  mail: { perClient: 5, total: 10, windowMs: HOUR },
  wrongGuess: { perClient: 5, total: 20, windowMs: DAY },
};
type AttemptKind = keyof typeof LIMITS;

export interface Attempt {
  email: string;
  /** The network address. */
  clientKey: string;
}

/** Counts code mails and wrong guesses in SQL, so that a restart does not reset their limits. */
export function createSignInAttempts({ db, jobs, now, settings }: Core) {
  const hashAttempt = ({ email, clientKey }: Attempt) => ({
    mailboxHash: keyedHash(settings.secret, 'mailbox', getMailbox(email)),
    clientHash: keyedHash(settings.secret, 'client', `${getMailbox(email)} ${clientKey}`),
  });

  jobs.schedule({
    name: 'delete expired sign-in attempts',
    intervalMs: 10 * MINUTE,
    runBatch: () =>
      db.run('DELETE FROM sign_in_attempts WHERE expiresAt <= ? LIMIT 1000', now()).changes > 0,
  });

  return {
    /** The time until both limits allow another attempt, or 0 if they allow one now. */
    getRetryAfterMs(kind: AttemptKind, attempt: Attempt) {
      const getLimitEnd = (limit: number, condition: string) =>
        db.number(
          `SELECT expiresAt FROM sign_in_attempts
           WHERE mailboxHash = :mailboxHash AND kind = :kind AND ${condition}
           ORDER BY expiresAt DESC LIMIT 1 OFFSET :offset`,
          {
            ...hashAttempt(attempt),
            kind,
            offset: Math.ceil(limit * settings.rateLimitFactor) - 1,
          },
        );
      const { perClient, total } = LIMITS[kind];
      const retryAt = Math.max(
        getLimitEnd(perClient, 'clientHash = :clientHash'),
        getLimitEnd(total, 'TRUE'),
      );
      return Math.max(0, retryAt - now());
    },

    /** Returns the attempt's number, for `remove`. */
    add: (kind: AttemptKind, attempt: Attempt) =>
      db.run(
        `INSERT INTO sign_in_attempts (kind, mailboxHash, clientHash, expiresAt)
         VALUES (:kind, :mailboxHash, :clientHash, :expiresAt)`,
        { ...hashAttempt(attempt), kind, expiresAt: now() + LIMITS[kind].windowMs },
      ).lastInsertRowid,

    remove: (num: number | bigint) => db.run('DELETE FROM sign_in_attempts WHERE num = ?', num),
  };
}
