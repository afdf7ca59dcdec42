import { appVersionEndpoints } from '@sikka/contract/appVersion';
import type { Endpoint } from '@sikka/contract/endpoint';
import { MINUTE } from '@sikka/contract/time';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createVersionCheck } from './versionCheck';
import { notFound, parseInput } from '../core/errors';
import type { Context, SignIn } from '../feature';
import { errorHandler } from './errorHandler';
import { createHealthHandler } from './health';
import { ignoreClientAbort } from './ignoreClientAbort';
import { openApiDocument } from './openApi';
import { limitConcurrency, rateLimiter } from './rateLimiter';
import type { Route } from './route';

declare global {
  namespace Express {
    interface Locals {
      signIn?: SignIn;
    }
  }
}

// High, because a mobile carrier puts thousands of phones behind one address.
const RATE_PER_ADDRESS = { limit: 60_000, windowMs: MINUTE };
const RATE_PER_WRITE_ROUTE = { limit: 1200, windowMs: MINUTE };
// Bounds one user's temporary files, which their storage quota does not count.
const MAX_CONCURRENT_UPLOADS = 30;

const readJson = express.json({ limit: '64kb' });

/** Logs the route's pattern, never its address, which can hold a search or a signature. */
const logRequests =
  ({ log }: Context): RequestHandler =>
  (request, response, next) => {
    const startedAt = performance.now();
    response.on('finish', () => {
      const { method, route } = request as { method: string; route?: { path: string } };
      const ms = Math.round(performance.now() - startedAt);
      log.info({ method, route: route?.path, status: response.statusCode, ms }, 'request');
    });
    next();
  };

/** A stale token is refused on public routes too, so that the app refreshes it. */
const createAccessCheck =
  ({ sessions }: Context, { access }: Endpoint): RequestHandler =>
  ({ headers }, { locals }, next) => {
    locals.signIn = sessions.authorize(access, headers.authorization?.replace(/^Bearer /i, ''));
    next();
  };

const answer =
  ({ endpoint, handle }: Route): RequestHandler =>
  async (request, response) => {
    const reply = await handle({
      params: request.params,
      query: endpoint.query && parseInput(endpoint.query, request.query),
      body: endpoint.body && parseInput(endpoint.body, request.body ?? {}),
      user: response.locals.signIn?.user,
      sessionId: response.locals.signIn?.sessionId,
      request,
      response,
    });
    if (endpoint.reply) response.set('Cache-Control', 'no-store');
    if (reply instanceof Readable)
      await pipeline(reply, response.type('json')).catch(ignoreClientAbort);
    else if (endpoint.reply) response.json(reply);
    else if (!endpoint.produces) response.status(204).end();
  };

function handlersOf(context: Context, route: Route) {
  const { method, path, body, upload } = route.endpoint;
  const rate = route.rate ?? (method === 'GET' ? undefined : RATE_PER_WRITE_ROUTE);
  // The routes under /auth/ issue tokens, and an outdated app cannot refresh an expired one.
  const ignoresToken = path.startsWith('/auth/') || path === appVersionEndpoints.get.path;
  const checkAccess = !ignoresToken && createAccessCheck(context, route.endpoint);
  return [
    checkAccess,
    rate && rateLimiter(context.settings, rate),
    body && readJson,
    // The account may have been hidden or deleted while the body was arriving.
    body && checkAccess,
    upload ? limitConcurrency(MAX_CONCURRENT_UPLOADS, answer(route)) : answer(route),
  ].filter(handler => !!handler);
}

/** Reads `?page=&sort=` as if the empty parameters were absent. */
const parseQuery = (query: string | null) =>
  Object.fromEntries([...new URLSearchParams(query ?? '')].filter(([, value]) => value));

export function configureApp(app: Express, context: Context, routes: Route[]) {
  const { settings, log } = context;
  app.set('trust proxy', settings.trustProxy).set('query parser', parseQuery).disable('etag');
  app.use(logRequests(context), helmet(), rateLimiter(settings, RATE_PER_ADDRESS));
  app.use(createVersionCheck(settings));

  for (const route of routes) {
    const method = route.endpoint.method.toLowerCase() as Lowercase<Endpoint['method']>;
    app[method](route.endpoint.path, ...handlersOf(context, route));
  }

  let document: object | undefined;
  app.get('/openapi.json', (_request, response) => {
    response.json((document ??= openApiDocument(settings.publicUrl, routes)));
  });
  app.get('/health', createHealthHandler(context));

  app.use((_request, _response, next) => next(notFound('route')));
  app.use(errorHandler(log));
}
