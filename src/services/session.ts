import { accountEndpoints, type Tokens } from '@sikka/contract/accounts';
import type { Keychain } from '../device/types';
import { hasCode } from './requestError';
import { createSignal } from './signal';
import { createTransport } from './transport';

export type Session = ReturnType<typeof createSession>;

/** Holds the tokens, in memory and in the keychain, and renews them. */
export function createSession(apiUrl: string, keychain: Keychain) {
  const { call } = createTransport(apiUrl);
  const refused = createSignal();
  // One object for each sign-in, so that a late reply can tell that its user has left.
  let signIn: { tokens: Tokens; refreshing?: Promise<void> } | undefined;

  async function forget() {
    signIn = undefined;
    await keychain.clear();
  }

  async function refresh(asked: NonNullable<typeof signIn>) {
    try {
      const { refreshToken } = asked.tokens;
      asked.tokens = await call(accountEndpoints.refresh, { refreshToken });
      if (signIn === asked) await keychain.write(JSON.stringify(asked.tokens));
    } catch (error) {
      // Only the server's refusal ends a sign-in. A dropped connection does not.
      if (!hasCode(error, 'unauthorized')) throw error;
      if (signIn === asked) await forget().finally(refused.emit);
    } finally {
      asked.refreshing = undefined;
    }
  }

  return {
    isSignedIn: () => signIn !== undefined,
    /** Hears that the server has ended the sign-in. */
    onRefused: refused.listen,

    /** The access token of the moment, or nothing for a guest. */
    credential() {
      const asked = signIn;
      if (!asked) return undefined;
      const { accessToken } = asked.tokens;
      return {
        accessToken,
        /** A newer token, or nothing if this sign-in has ended. Many callers share one refresh. */
        async renew() {
          if (signIn === asked && asked.tokens.accessToken === accessToken) {
            await (asked.refreshing ??= refresh(asked));
          }
          return signIn === asked ? asked.tokens.accessToken : undefined;
        },
      };
    },

    async restore() {
      const saved = await keychain.read();
      if (saved) signIn = { tokens: JSON.parse(saved) as Tokens };
    },

    async start(attempt: { email: string; code: string }) {
      const { user, ...tokens } = await call(accountEndpoints.login, attempt);
      await keychain.write(JSON.stringify(tokens));
      signIn = { tokens };
      return user;
    },

    async end() {
      const refreshToken = signIn?.tokens.refreshToken;
      await forget();
      // Signing out works offline too. The server then forgets the idle sign-in by itself.
      if (refreshToken) call(accountEndpoints.logout, { refreshToken }).catch(() => {});
    },
  };
}
