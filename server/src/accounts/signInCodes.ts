import { CODE_LENGTH, CODE_LIFETIME_MS } from '@sikka/contract/accounts';
import { HOUR, MINUTE } from '@sikka/contract/time';
import type { Language } from '@sikka/contract/vocabulary';
import { randomInt } from 'node:crypto';
import type { Core } from '../core/core';
import { Refusal } from '../core/errors';
import { keyedHash, sameSecret } from '../core/secrets';

const GUESSES = 5;
const CODES_PER_HOUR = 5;

const letters = {
  en: (code: string) => ({
    subject: `${code} is your Sikka code`,
    text: `Your Sikka sign-in code is ${code}.\n\nIt works once, for 10 minutes. Never share it: nobody from Sikka, and no buyer or seller, needs it.\n\nIf you did not ask for it, you can ignore this e-mail.`,
  }),
  ar: (code: string) => ({
    subject: `${code} هو رمز الدخول إلى سكة`,
    text: `رمز الدخول إلى سكة هو ${code}\n\nيُستخدم مرة واحدة خلال 10 دقائق. لا تشاركه مع أحد، فلن يحتاجه فريق سكة ولا أي بائع أو مشترٍ.\n\nإن لم تطلبه فتجاهل هذه الرسالة.`,
  }),
};

interface CodeRow {
  num: number;
  codeHash: string;
  guessesLeft: number;
  createdAt: number;
}

export function createSignInCodes({ db, jobs, mailer, log, now, settings }: Core) {
  const hashAddress = (email: string) => keyedHash(settings.secret, 'address', email);
  const hashCode = (email: string, code: string) =>
    keyedHash(settings.secret, 'code', `${email} ${code}`);

  jobs.schedule({
    name: 'delete old sign-in codes',
    intervalMs: 10 * MINUTE,
    runBatch: () =>
      db.run('DELETE FROM sign_in_codes WHERE createdAt < ? LIMIT 1000', now() - HOUR).changes > 0,
  });

  return {
    async send(email: string, language: Language = 'en') {
      const sentThisHour = db.number(
        'SELECT count(*) FROM sign_in_codes WHERE emailHash = ? AND createdAt > ?',
        hashAddress(email),
        now() - HOUR,
      );
      if (sentThisHour >= CODES_PER_HOUR) {
        throw new Refusal(429, 'tooManyCodes', `An address gets ${CODES_PER_HOUR} codes an hour.`);
      }

      const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
      const { lastInsertRowid } = db.run(
        'INSERT INTO sign_in_codes (emailHash, codeHash, guessesLeft, createdAt) VALUES (?, ?, ?, ?)',
        hashAddress(email),
        hashCode(email, code),
        GUESSES,
        now(),
      );
      try {
        await mailer.send({ to: email, ...letters[language](code) });
      } catch (error) {
        // A code that never left must not use up the hour's allowance or replace one that did.
        db.run('DELETE FROM sign_in_codes WHERE num = ?', lastInsertRowid);
        log.warn({ cause: (error as NodeJS.ErrnoException).code }, 'mail not sent');
        throw new Refusal(503, 'mailUnavailable', 'The e-mail could not be sent. Try again soon.');
      }
    },

    /** Uses up the address's latest code, or one guess at it. */
    redeem(email: string, code: string) {
      const latest = db.get<CodeRow>(
        'SELECT * FROM sign_in_codes WHERE emailHash = ? ORDER BY num DESC LIMIT 1',
        hashAddress(email),
      );
      if (!latest?.guessesLeft || latest.createdAt <= now() - CODE_LIFETIME_MS) {
        throw new Refusal(401, 'codeExpired', 'This code no longer works. Ask for a new one.');
      }
      const right = sameSecret(latest.codeHash, hashCode(email, code));
      const guessesLeft = right ? 0 : latest.guessesLeft - 1;
      db.run('UPDATE sign_in_codes SET guessesLeft = ? WHERE num = ?', guessesLeft, latest.num);
      if (!right) throw new Refusal(401, 'codeWrong', 'This is not the code that was sent.');
    },
  };
}
