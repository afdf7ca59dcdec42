import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { asRefusal, LimitRefusal, notFound, Refusal } from '../core/errors';

/** Express and its body parser mark a client's mistake with a status of their own. */
function refusalFor(error: Error & { status?: number }) {
  const { status = 500, message } = error;
  if (error instanceof Refusal || status >= 500) return asRefusal(error);
  if (status === 404) return notFound('file');
  return new Refusal(status, status === 413 ? 'requestTooLarge' : 'malformedRequest', message);
}

export const errorHandler =
  (log: Logger): ErrorRequestHandler =>
  (err: Error, _request, response, next) => {
    const refusal = refusalFor(err);
    const { status, code, message, fields } = refusal;
    const retryAfterSeconds =
      refusal instanceof LimitRefusal ? refusal.retryAfterSeconds : undefined;
    if (status === 503) log.warn({ code, cause: message }, 'dependency unavailable');
    else if (status >= 500) log.error({ err }, 'request failed');
    if (response.headersSent) return next(err);
    if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
    response
      .status(status)
      .type('json')
      .json({ error: { code, message, fields, retryAfterSeconds } });
  };
