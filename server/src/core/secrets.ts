import { createHmac, hash, randomBytes, timingSafeEqual } from 'node:crypto';
import type { Db } from './db';

export const randomToken = () => randomBytes(32).toString('base64url');

/** Enough for a random token, which cannot be guessed from its hash. */
export const hashToken = (token: string) => hash('sha256', token, 'base64url');

/** For guessable values, such as codes and addresses. `use` keeps one use's hashes from another. */
export const keyedHash = (secret: string, use: string, value: string) =>
  createHmac('sha256', secret).update(`${use}:${value}`).digest('base64url');

/** A secret stored in the database, for what must outlive a change of APP_SECRET. */
export const readPermanentSecret = (db: Db) =>
  db.one<{ secret: string }>('SELECT secret FROM permanent_secret WHERE rowid = 1').secret;

export const sameSecret = (a: string, b: string) =>
  timingSafeEqual(hash('sha256', a, 'buffer'), hash('sha256', b, 'buffer'));
