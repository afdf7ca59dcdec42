import { accountEndpoints } from '@sikka/contract/accounts';
import { historyEndpoints, MAX_HISTORY_CHANGES, type HistoryChange } from '@sikka/contract/history';
import { isTransient } from './requestError';
import type { createTransport } from './transport';

/** A session that has ended on the phone, and that the server has yet to revoke. */
export interface PendingSignOut {
  refreshToken: string;
  /** Sent first, because only this session can still send them. */
  historyDeletions: HistoryChange[];
}

type Call = ReturnType<typeof createTransport>['call'];

async function sendHistoryDeletions(call: Call, signOut: PendingSignOut) {
  while (signOut.historyDeletions.length > 0) {
    const tokens = await call(accountEndpoints.refresh, { refreshToken: signOut.refreshToken });
    signOut.refreshToken = tokens.refreshToken;
    const changes = signOut.historyDeletions.slice(0, MAX_HISTORY_CHANGES);
    const headers = { Authorization: `Bearer ${tokens.accessToken}` };
    await call(historyEndpoints.change, { changes }, { headers });
    signOut.historyDeletions = signOut.historyDeletions.slice(changes.length);
  }
}

function rethrowTransient(error: unknown) {
  if (isTransient(error)) throw error;
}

/** Rejects only if a retry can succeed, and then leaves in `signOut` what remains to be sent. */
export async function completeSignOut(call: Call, signOut: PendingSignOut) {
  await sendHistoryDeletions(call, signOut).catch(rethrowTransient);
  const { refreshToken } = signOut;
  await call(accountEndpoints.logout, { refreshToken }).catch(rethrowTransient);
}
