import { accountEndpoints } from '@sikka/contract/accounts';
import { MINUTE, SECOND } from '@sikka/contract/time';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Context, Feature } from '../feature';
import { route } from '../http/route';
import { createSignInCodes } from './signInCodes';
import { createWalTruncation } from './walTruncation';

const SIGN_IN_RATE = { limit: 600, windowMs: 10 * MINUTE };
/** Keeps the reply within the app's request timeout. Remaining files are erased after it. */
const FILE_ERASURE_TIMEOUT_MS = 2 * SECOND;

export function accountsFeature(context: Context): Feature {
  const { users, sessions, media } = context;
  const codes = createSignInCodes(context);
  const truncateWal = createWalTruncation(context);

  return {
    routes: [
      route(
        accountEndpoints.requestCode,
        ({ body }) => codes.send(body.email, body.language),
        SIGN_IN_RATE,
      ),
      route(
        accountEndpoints.login,
        ({ body }) => {
          codes.redeem(body.email, body.code);
          const user = users.findOrCreate(body.email);
          return { ...sessions.start(user.id), user: users.toAccount(user) };
        },
        SIGN_IN_RATE,
      ),
      route(accountEndpoints.refresh, ({ body }) => sessions.refresh(body.refreshToken)),
      route(accountEndpoints.logout, ({ body }) => sessions.signOut(body.refreshToken)),
      route(accountEndpoints.me, ({ user }) => users.toAccount(user)),
      route(accountEndpoints.update, ({ user, body }) =>
        users.toAccount(users.update(user.id, body)),
      ),
      route(accountEndpoints.remove, async ({ user }) => {
        users.remove(user);
        await Promise.race([
          media.sweep(),
          sleep(FILE_ERASURE_TIMEOUT_MS, undefined, { ref: false }),
        ]);
        await truncateWal();
      }),
    ],
  };
}
