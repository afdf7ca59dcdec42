import { problemsByField } from '@sikka/contract/fields';
import { SECOND } from '@sikka/contract/time';
import type { z } from 'zod';

/** A request that cannot be granted. The app words it from `code`; `message` is for developers. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

/** A request past a rate limit, which can succeed after `retryAfterMs`. */
export class LimitRefusal extends Refusal {
  readonly retryAfterSeconds: number;

  constructor(retryAfterMs: number, code: string, message: string) {
    super(429, code, message);
    this.retryAfterSeconds = Math.ceil(retryAfterMs / SECOND);
  }
}

/** Also the answer for someone else's private object, so that its existence stays private. */
export const notFound = (what: string) => new Refusal(404, 'notFound', `There is no such ${what}.`);

export const unauthorized = () =>
  new Refusal(401, 'unauthorized', 'Sign in, or refresh the access token.');

// Without a cap, the error for a body of unknown fields would be several times the body's size.
const MAX_REPORTED_FIELDS = 50;

export function invalid(fields: Record<string, string>) {
  const reported = Object.entries(fields).slice(0, MAX_REPORTED_FIELDS);
  const causes = reported.map(([field, problem]) => `${field || 'input'}: ${problem}`);
  const message = `Check these fields. ${causes.join('; ')}`;
  return new Refusal(400, 'invalid', message, Object.fromEntries(reported));
}

export function parseInput<S extends z.ZodType>(schema: S, input: unknown): z.output<S> {
  const result = schema.safeParse(input);
  if (!result.success) throw invalid(problemsByField(result.error));
  return result.data;
}

// SQLite reports ENOSPC as SQLITE_FULL, but EDQUOT and EFBIG as SQLITE_IOERR_WRITE.
const DISK_FULL_CODES = ['ENOSPC', 'EDQUOT', 'EFBIG', 'SQLITE_FULL', 'SQLITE_IOERR_WRITE'];

export const isDiskFull = (error: unknown) =>
  DISK_FULL_CODES.includes((error as NodeJS.ErrnoException | undefined)?.code ?? '');

/** What a client is told of an error. A fault of ours reveals nothing of itself. */
export function asRefusal(error: unknown) {
  if (error instanceof Refusal) return error;
  return isDiskFull(error)
    ? new Refusal(507, 'diskFull', 'The server has no room to store this. Try again later.')
    : new Refusal(500, 'serverError', 'The server failed. Try again later.');
}
