import { accountEndpoints } from '@sikka/contract/accounts';
import { MINUTE } from '@sikka/contract/time';
import type { Context, Feature } from '../feature';
import { getClientKey } from '../http/rateLimiter';
import { route } from '../http/route';
import { mergeProfileChanges } from './mergeProfileChanges';
import { createSignInCodes } from './signInCodes';

const SIGN_IN_RATE = { limit: 600, windowMs: 10 * MINUTE };

export function accountsFeature(context: Context): Feature {
  const { accountDeletion, users, sessions } = context;
  const codes = createSignInCodes(context);

  return {
    routes: [
      route(
        accountEndpoints.requestCode,
        ({ body, request, response }) =>
          codes.send(
            { email: body.email, clientKey: getClientKey(request, response) },
            body.language,
          ),
        SIGN_IN_RATE,
      ),
      route(
        accountEndpoints.login,
        ({ body, request, response }) => {
          codes.redeem(
            { email: body.email, clientKey: getClientKey(request, response) },
            body.code,
          );
          const user = users.findOrCreate(body.email);
          return { ...sessions.start(user.id), user: users.toAccount(user) };
        },
        SIGN_IN_RATE,
      ),
      route(accountEndpoints.refresh, ({ body }) => sessions.refresh(body.refreshToken)),
      route(accountEndpoints.logout, ({ body }) => sessions.signOut(body.refreshToken)),
      route(accountEndpoints.me, ({ user }) => users.toAccount(user)),
      route(accountEndpoints.update, ({ user, body }) =>
        users.toAccount(users.update(user.id, mergeProfileChanges(user, body))),
      ),
      route(accountEndpoints.remove, ({ user }) => accountDeletion.deleteAccount(user)),
    ],
  };
}
