import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { Refusal } from '../core/errors';
import type { Settings } from '../settings';
import type { Rate } from './route';

export const rateLimiter = ({ rateLimitFactor }: Settings, { limit, windowMs }: Rate) =>
  rateLimit({
    windowMs,
    limit: Math.ceil(limit * rateLimitFactor),
    legacyHeaders: false,
    keyGenerator: (request, response) =>
      response.locals.signIn?.user.id ?? ipKeyGenerator(request.ip ?? ''),
    handler(_request, response, next) {
      response.set('Retry-After', String(windowMs / 1000));
      next(new Refusal(429, 'tooManyRequests', 'Too many requests. Wait, then try again.'));
    },
  });
