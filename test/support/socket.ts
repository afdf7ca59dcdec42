import { SOCKET_PATH } from '@sikka/contract/live';
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { WebSocket } from 'ws';
import { waitUntil } from './waitUntil';

/** A raw socket to the server. Given a user, it has already signed in. */
export async function openSocket(server, user) {
  const socket = new WebSocket(server.url.replace('http', 'ws') + SOCKET_PATH);
  const unread = [];
  socket.on('message', data => unread.push(JSON.parse(data)));

  const client = {
    socket,
    unread,
    /** Gives the close code. */
    closed: new Promise(resolve => socket.on('close', resolve)),
    send: frame => socket.send(JSON.stringify(frame)),
    /** Takes the earliest unread frame of a type, waiting for one if need be. */
    next: type =>
      waitUntil(() => {
        const index = unread.findIndex(frame => frame.type === type);
        assert.ok(index >= 0, `No ${type} frame among ${JSON.stringify(unread)}`);
        return unread.splice(index, 1)[0];
      }),
  };

  await once(socket, 'open');
  if (user) {
    client.send({ type: 'auth', accessToken: user.accessToken });
    await client.next('ready');
    client.unreadAtStart = (await client.next('unread')).total;
  }
  return client;
}
