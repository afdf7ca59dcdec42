import { MINUTE } from '@sikka/contract/time';
import type { Request, RequestHandler, Response } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { LimitRefusal } from '../core/errors';
import type { Rate } from '../core/quota';
import type { Settings } from '../settings';

export const getClientKey = (request: Request, response: Response) =>
  response.locals.signIn?.user.id ?? ipKeyGenerator(request.ip ?? '');

export const rateLimiter = ({ rateLimitFactor }: Settings, { limit, windowMs }: Rate) =>
  rateLimit({
    windowMs,
    limit: Math.ceil(limit * rateLimitFactor),
    legacyHeaders: false,
    keyGenerator: getClientKey,
    handler(_request, _response, next) {
      next(
        new LimitRefusal(windowMs, 'tooManyRequests', 'Too many requests. Wait, then try again.'),
      );
    },
  });

/** Refuses a request while `handler` is already running `maxCount` times for the same client. */
export function limitConcurrency(maxCount: number, handler: RequestHandler): RequestHandler {
  const runningCounts = new Map<string, number>();

  return async (request, response, next) => {
    const key = getClientKey(request, response);
    const getRunningCount = () => runningCounts.get(key) ?? 0;
    if (getRunningCount() >= maxCount) {
      throw new LimitRefusal(
        MINUTE,
        'tooManyRequests',
        `This route allows ${maxCount} concurrent requests.`,
      );
    }
    runningCounts.set(key, getRunningCount() + 1);
    try {
      await handler(request, response, next);
    } finally {
      if (getRunningCount() > 1) runningCounts.set(key, getRunningCount() - 1);
      else runningCounts.delete(key);
    }
  };
}
