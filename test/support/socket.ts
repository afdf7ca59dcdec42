import { SOCKET_PATH } from '@sikka/contract/live';
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { WebSocket } from 'ws';

const FRAME_TIMEOUT_MS = 30_000;

/** A raw socket to the server. Given a user, it has already signed in. */
export async function openSocket(server, user) {
  const socket = new WebSocket(server.url.replace('http', 'ws') + SOCKET_PATH);
  const unread = [];
  socket.on('message', data => unread.push(JSON.parse(data)));

  /** Removes and returns the earliest unread frame that satisfies `predicate`, once there is one. */
  async function takeFrame(predicate) {
    const signal = AbortSignal.timeout(FRAME_TIMEOUT_MS);
    while (!unread.some(predicate)) {
      await once(socket, 'message', { signal }).catch(() =>
        assert.fail(`The expected frame is not among ${JSON.stringify(unread)}`),
      );
    }
    return unread.splice(unread.findIndex(predicate), 1)[0];
  }

  const client = {
    socket,
    unread,
    /** Gives the close code. */
    closed: new Promise(resolve => socket.on('close', resolve)),
    send: frame => socket.send(JSON.stringify(frame)),
    takeFrame,
    next: type => takeFrame(frame => frame.type === type),
  };

  await once(socket, 'open');
  if (user) {
    client.send({ type: 'auth', accessToken: user.accessToken });
    await client.next('ready');
    client.unreadAtStart = (await client.next('unread')).total;
  }
  return client;
}
