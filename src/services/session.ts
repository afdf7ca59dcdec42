import { accountEndpoints, type Tokens } from '@sikka/contract/accounts';
import type { HistoryChange } from '@sikka/contract/history';
import pLimit from 'p-limit';
import type { Keychain } from '../device/types';
import { completeSignOut, type PendingSignOut } from './pendingSignOut';
import { hasCode } from './requestError';
import { createSignal } from './signal';
import { createTransport } from './transport';

type KeychainEntry = Partial<Tokens> & { pendingSignOuts?: PendingSignOut[] };

export type Session = ReturnType<typeof createSession>;

/** Holds the tokens, in memory and in the keychain, and renews them. */
export function createSession(apiUrl: string, keychain: Keychain) {
  const { call } = createTransport(apiUrl);
  const refused = createSignal();
  // One object for each sign-in, so that a late reply can tell that its user has left.
  let signIn: { tokens: Tokens; refreshing?: Promise<void> } | undefined;
  let pendingSignOuts: PendingSignOut[] = [];
  const enqueue = pLimit(1);

  function save() {
    if (!signIn && pendingSignOuts.length === 0) return keychain.clear();
    return keychain.write(
      JSON.stringify({ ...signIn?.tokens, pendingSignOuts } satisfies KeychainEntry),
    );
  }

  async function forget() {
    signIn = undefined;
    await save();
  }

  async function completeSignOuts() {
    for (const signOut of pendingSignOuts) {
      try {
        await completeSignOut(call, signOut);
        pendingSignOuts = pendingSignOuts.filter(other => other !== signOut);
      } finally {
        await save();
      }
    }
  }

  /** Those that fail stay pending. */
  function retrySignOuts() {
    enqueue(completeSignOuts).catch(() => {});
  }

  async function refresh(asked: NonNullable<typeof signIn>) {
    try {
      const { refreshToken } = asked.tokens;
      asked.tokens = await call(accountEndpoints.refresh, { refreshToken });
      if (signIn === asked) await save();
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
    retrySignOuts,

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
      const entry = JSON.parse((await keychain.read()) ?? '{}') as KeychainEntry;
      const { accessToken, refreshToken } = entry;
      if (accessToken && refreshToken) signIn = { tokens: { accessToken, refreshToken } };
      pendingSignOuts = entry.pendingSignOuts ?? [];
    },

    async start(attempt: { email: string; code: string }) {
      const { user, ...tokens } = await call(accountEndpoints.login, attempt);
      signIn = { tokens };
      await save().catch(error => {
        signIn = undefined;
        throw error;
      });
      return user;
    },

    /** Works offline too: the refresh token stays in the keychain until the server revokes it. */
    async end(historyDeletions: HistoryChange[] = []) {
      const refreshToken = signIn?.tokens.refreshToken;
      if (refreshToken) pendingSignOuts = [...pendingSignOuts, { refreshToken, historyDeletions }];
      await forget();
      retrySignOuts();
    },
  };
}
