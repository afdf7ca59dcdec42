import { CODE_LENGTH, CODE_LIFETIME_MS, LONG_CODE_LENGTH } from '@sikka/contract/accounts';
import { MINUTE } from '@sikka/contract/time';
import type { Language } from '@sikka/contract/vocabulary';
import type { Core } from '../core/core';
import { LimitRefusal, Refusal } from '../core/errors';
import { keyedHash, randomToken, sameSecret } from '../core/secrets';
import { composeCodeMail } from './codeMail';
import { getMailbox, isGmail } from './mailbox';
import { createSignInAttempts, type Attempt } from './signInAttempts';

/** Only Gmail guarantees that every alias has the same owner, so only its aliases share a code. */
const getCodeAddress = (email: string) => (isGmail(email) ? getMailbox(email) : email);

/**
 * A stranger cannot lock the owner out. A request resends the current code instead of replacing
 * it, and wrong guesses disable only the short code, because the long one cannot be guessed.
 */
export function createSignInCodes(core: Core) {
  const { db, jobs, mailer, log, now, settings } = core;
  const attempts = createSignInAttempts(core);
  const hashAddress = (email: string) =>
    keyedHash(settings.secret, 'address', getCodeAddress(email));

  const findValidCode = (email: string, validAt = now()) =>
    db.get<{ seed: string; expiresAt: number }>(
      'SELECT * FROM sign_in_codes WHERE addressHash = ? AND expiresAt > ?',
      [hashAddress(email), validAt],
    );

  function deriveCode(seed: string, length: number) {
    const digest = Buffer.from(keyedHash(settings.secret, `code${length}`, seed), 'base64url');
    return String(digest.readBigUInt64BE() % 10n ** BigInt(length)).padStart(length, '0');
  }

  /** Anyone can invent aliases, so past the limit only these addresses are kept supplied. */
  function needsRenewal(email: string) {
    const isInUse =
      getCodeAddress(email) === getMailbox(email) ||
      db.get('SELECT 1 FROM users WHERE email = ?', email) !== undefined;
    return isInUse && !findValidCode(email, now() + CODE_LIFETIME_MS / 2);
  }

  async function mailCode(attempt: Attempt, language: Language) {
    const addressHash = hashAddress(attempt.email);
    const previousCode = findValidCode(attempt.email);
    const seed = previousCode?.seed ?? randomToken();
    const attemptNum = db.transaction(() => {
      db.run(
        'REPLACE INTO sign_in_codes VALUES (?, ?, ?)',
        addressHash,
        seed,
        now() + CODE_LIFETIME_MS,
      );
      return attempts.add('mail', attempt);
    });
    const mail = composeCodeMail(
      language,
      deriveCode(seed, CODE_LENGTH),
      deriveCode(seed, LONG_CODE_LENGTH),
    );
    try {
      await mailer.send({ to: attempt.email, ...mail });
    } catch (error) {
      // A mail that never left must neither count toward the limit nor extend the code.
      attempts.remove(attemptNum);
      db.run('UPDATE sign_in_codes SET expiresAt = ? WHERE addressHash = ?', [
        previousCode?.expiresAt ?? 0,
        addressHash,
      ]);
      log.warn({ cause: (error as NodeJS.ErrnoException).code }, 'mail not sent');
      throw new Refusal(503, 'mailUnavailable', 'The e-mail could not be sent. Try again soon.');
    }
  }

  jobs.schedule({
    name: 'delete expired sign-in codes',
    intervalMs: 10 * MINUTE,
    runBatch: () =>
      db.run('DELETE FROM sign_in_codes WHERE expiresAt <= ? LIMIT 1000', now()).changes > 0,
  });

  return {
    async send(attempt: Attempt, language: Language = 'en') {
      const retryAfterMs = attempts.getRetryAfterMs('mail', attempt);
      if (retryAfterMs === 0 || needsRenewal(attempt.email)) await mailCode(attempt, language);
      // Also after a renewal, so that the reply does not reveal whether the address has an account.
      if (retryAfterMs > 0) {
        const message = 'The mailbox of email has had too many codes. Use its newest one.';
        throw new LimitRefusal(retryAfterMs, 'tooManyCodes', message);
      }
    },

    /** Consumes the address's code if `code` is its short or its long form. */
    redeem(attempt: Attempt, code: string) {
      const validCode = findValidCode(attempt.email);
      if (!validCode) {
        throw new Refusal(401, 'codeExpired', 'This code no longer works. Ask for a new one.');
      }
      const isShortCode = code.length === CODE_LENGTH;
      const retryAfterMs = isShortCode ? attempts.getRetryAfterMs('wrongGuess', attempt) : 0;
      if (retryAfterMs > 0) {
        const message = `Too many wrong guesses. Send the e-mail's ${LONG_CODE_LENGTH}-digit code as code.`;
        throw new LimitRefusal(retryAfterMs, 'tooManyGuesses', message);
      }
      if (!sameSecret(code, deriveCode(validCode.seed, code.length))) {
        if (isShortCode) attempts.add('wrongGuess', attempt);
        throw new Refusal(401, 'codeWrong', 'This is not the code that was sent.');
      }
      db.run('DELETE FROM sign_in_codes WHERE addressHash = ?', hashAddress(attempt.email));
    },
  };
}
