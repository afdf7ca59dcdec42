import { closeCodes, type FrameFields, type FrameKind } from '@sikka/contract/live';
import type { Core } from '../core/core';
import { onEvent } from '../core/events';
import { encodeFrame } from './encodeFrame';
import type { Connection } from './frameHandler';

const SOCKETS_PER_USER = 32;

export interface LiveConnection extends Connection {
  /** Takes the result of `encodeFrame`. */
  sendEncoded(frame: Buffer): void;
}

export type Live = ReturnType<typeof createLive>;

/** Who is connected right now, on each of their devices. */
export function createLive({ db, events }: Core) {
  const byUser = new Map<string, Set<LiveConnection>>();
  const greeters: ((connection: Connection) => void)[] = [];
  const connectionsOf = (userId: string) => [...(byUser.get(userId) ?? [])];

  const signOut = (connections: Connection[]) =>
    db.afterCommit(() => connections.forEach(each => each.close(closeCodes.unauthorized)));

  events.listen(
    onEvent('sessionEnded', ({ userId, sessionId }) =>
      signOut(connectionsOf(userId).filter(each => each.sessionId === sessionId)),
    ),
  );
  events.listen(onEvent('accountDeleted', ({ user }) => signOut(connectionsOf(user.id))));

  /** Sends to each device of each user, once the current transaction has committed. */
  function sendToAll<Kind extends FrameKind>(
    userIds: string[],
    kind: Kind,
    fields: FrameFields<Kind>,
  ) {
    db.afterCommit(() => {
      let frame: Buffer | undefined;
      for (const userId of userIds) {
        for (const connection of connectionsOf(userId)) {
          frame ??= encodeFrame(kind, fields);
          connection.sendEncoded(frame);
        }
      }
    });
  }

  return {
    join(connection: LiveConnection) {
      const devices = byUser.get(connection.userId) ?? new Set();
      byUser.set(connection.userId, devices.add(connection));
      // The oldest go, because they are the likeliest to be dead already.
      for (const oldest of [...devices].slice(0, -SOCKETS_PER_USER)) {
        devices.delete(oldest);
        oldest.close(closeCodes.tooManySockets);
      }
      greeters.forEach(greet => greet(connection));
    },

    /** Hears of each socket as soon as it is ready. */
    onJoin: (greet: (connection: Connection) => void) => greeters.push(greet),

    leave(connection: LiveConnection) {
      const devices = byUser.get(connection.userId);
      devices?.delete(connection);
      if (devices?.size === 0) byUser.delete(connection.userId);
    },

    isConnected: (userId: string) => byUser.has(userId),

    sendToAll,
    send: <Kind extends FrameKind>(userId: string, kind: Kind, fields: FrameFields<Kind>) =>
      sendToAll([userId], kind, fields),
  };
}
