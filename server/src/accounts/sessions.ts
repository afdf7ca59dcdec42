import type { Tokens } from '@sikka/contract/accounts';
import type { Access } from '@sikka/contract/endpoint';
import { DAY, HOUR, MINUTE } from '@sikka/contract/time';
import { randomUUID } from 'node:crypto';
import type { Core } from '../core/core';
import { unauthorized } from '../core/errors';
import { hashToken, randomToken } from '../core/secrets';
import type { Events } from '../events';
import { requireAccess } from './access';
import type { UserRow } from './userRow';

const ACCESS_LIFE = 15 * MINUTE;
const REFRESH_LIFE = 90 * DAY;

export interface SignIn {
  sessionId: string;
  user: UserRow;
}

interface TokenPair {
  sessionId: string;
  userId: string;
  generation: number;
  usedGeneration: number;
}

export type Sessions = ReturnType<typeof createSessions>;

/**
 * Each refresh issues the next generation of tokens. The old refresh token stays good until a newer
 * token is used, so a lost reply signs nobody out. After that only a thief would still send it.
 */
export function createSessions({ db, events, jobs, now }: Core) {
  const findPair = (column: 'accessHash' | 'refreshHash', token: string, life: number) =>
    db.get<TokenPair>(
      `SELECT sessionId, userId, generation, usedGeneration
       FROM token_pairs JOIN sessions ON sessions.id = sessionId
       WHERE ${column} = ? AND issuedAt > ?`,
      hashToken(token),
      now() - life,
    );

  function issue(sessionId: string, generation: number): Tokens {
    const tokens = { accessToken: randomToken(), refreshToken: randomToken() };
    db.run(
      'INSERT INTO token_pairs VALUES (?, ?, ?, ?, ?)',
      hashToken(tokens.accessToken),
      hashToken(tokens.refreshToken),
      sessionId,
      generation,
      now(),
    );
    return tokens;
  }

  function markUsed({ sessionId, generation, usedGeneration }: TokenPair) {
    if (generation <= usedGeneration) return;
    db.run('UPDATE sessions SET usedGeneration = ? WHERE id = ?', generation, sessionId);
  }

  const end = ({ sessionId, userId }: Events['sessionEnded']) =>
    db.transaction(() => {
      db.run('DELETE FROM sessions WHERE id = ?', sessionId);
      events.emit('sessionEnded', { sessionId, userId });
    });

  function authenticate(accessToken: string): SignIn {
    const pair = findPair('accessHash', accessToken, ACCESS_LIFE);
    if (!pair) throw unauthorized();
    markUsed(pair);
    const user = db.one<UserRow>('SELECT * FROM users WHERE id = ?', pair.userId);
    return { sessionId: pair.sessionId, user };
  }

  // One at a time, because a session can have thousands of token pairs.
  const deleteExpiredSession = () =>
    db.run('DELETE FROM sessions WHERE refreshedAt < ? LIMIT 1', now() - REFRESH_LIFE).changes > 0;

  jobs.schedule({
    name: 'delete expired sessions',
    intervalMs: HOUR,
    runBatch: batch => batch.runSteps(deleteExpiredSession),
  });

  return {
    start: (userId: string) =>
      db.transaction(() => {
        const id = randomUUID();
        db.run(
          'INSERT INTO sessions (id, userId, refreshedAt) VALUES (?, ?, ?)',
          id,
          userId,
          now(),
        );
        return issue(id, 0);
      }),

    authenticate,

    /** Authenticates `accessToken`, if there is one, and requires that it grants `access`. */
    authorize(access: Access, accessToken: string | undefined) {
      const signIn = accessToken ? authenticate(accessToken) : undefined;
      requireAccess(access, signIn?.user);
      return signIn;
    },

    refresh(refreshToken: string) {
      const pair = findPair('refreshHash', refreshToken, REFRESH_LIFE);
      if (!pair) throw unauthorized();
      if (pair.generation < pair.usedGeneration) {
        end(pair);
        throw unauthorized();
      }
      return db.transaction(() => {
        markUsed(pair);
        db.run('UPDATE sessions SET refreshedAt = ? WHERE id = ?', now(), pair.sessionId);
        db.run(
          'DELETE FROM token_pairs WHERE sessionId = ? AND issuedAt < ?',
          pair.sessionId,
          now() - REFRESH_LIFE,
        );
        return issue(pair.sessionId, pair.generation + 1);
      });
    },

    signOut(refreshToken: string) {
      const pair = findPair('refreshHash', refreshToken, REFRESH_LIFE);
      if (pair) end(pair);
    },

    endAll(userId: string) {
      const sessionIds = db.column<string>('SELECT id FROM sessions WHERE userId = ?', userId);
      for (const sessionId of sessionIds) end({ sessionId, userId });
    },
  };
}
