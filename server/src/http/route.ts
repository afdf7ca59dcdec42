import type { Endpoint, PathParams, Reply } from '@sikka/contract/endpoint';
import type { Request, Response } from 'express';
import type { Readable } from 'node:stream';
import type { z } from 'zod';
import type { Rate } from '../core/quota';
import type { SignIn } from '../feature';

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;
type IfSignedIn<E extends Endpoint, T> = 'public' extends E['access'] ? T | undefined : T;

/** A request that has passed its endpoint's access rule and schemas. */
export interface Call<E extends Endpoint> {
  params: PathParams<E>;
  query: Parsed<E['query']>;
  body: Parsed<E['body']>;
  user: IfSignedIn<E, SignIn['user']>;
  sessionId: IfSignedIn<E, string>;
  request: Request;
  response: Response;
}

export interface Route {
  endpoint: Endpoint;
  /** Counted for each user, and for guests by address. */
  rate?: Rate;
  handle(call: Record<keyof Call<Endpoint>, unknown>): unknown;
}

/** Joins an endpoint of the contract to its handler. A large reply can be a JSON stream. */
export const route = <E extends Endpoint>(
  endpoint: E,
  handle: (call: Call<E>) => Reply<E> | Promise<Reply<E> | Readable>,
  rate?: Rate,
): Route => ({ endpoint, rate, handle });
