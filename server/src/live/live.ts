import { closeCodes, type FrameFields, type FrameKind } from '@sikka/contract/live';
import type { Core } from '../core/core';
import type { Connection } from './frameHandler';

export type Live = ReturnType<typeof createLive>;

/** Who is connected right now, on each of their devices. */
export function createLive({ db, events }: Core) {
  const byUser = new Map<string, Set<Connection>>();
  const connectionsOf = (userId: string) => [...(byUser.get(userId) ?? [])];

  const signOut = (connections: Connection[]) =>
    db.afterCommit(() => connections.forEach(each => each.close(closeCodes.unauthorized)));

  events.listen({
    sessionEnded: ({ userId, sessionId }) =>
      signOut(connectionsOf(userId).filter(each => each.sessionId === sessionId)),
    accountDeleting: ({ user }) => signOut(connectionsOf(user.id)),
  });

  return {
    join(connection: Connection) {
      const devices = byUser.get(connection.userId) ?? new Set();
      byUser.set(connection.userId, devices.add(connection));
    },

    leave(connection: Connection) {
      const devices = byUser.get(connection.userId);
      devices?.delete(connection);
      if (devices?.size === 0) byUser.delete(connection.userId);
    },

    /** Sends to each of a user's devices, once the transaction under way has committed. */
    send<Kind extends FrameKind>(userId: string, kind: Kind, fields: FrameFields<Kind>) {
      db.afterCommit(() => byUser.get(userId)?.forEach(each => each.send(kind, fields)));
    },
  };
}
