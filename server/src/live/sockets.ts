import { closeCodes, SOCKET_PATH } from '@sikka/contract/live';
import { SECOND } from '@sikka/contract/time';
import type { Server } from 'node:http';
import { WebSocketServer, type WebSocket } from 'ws';
import { createQuota } from '../core/quota';
import type { Context } from '../feature';
import type { FrameHandler } from './frameHandler';
import { serveSocket } from './serveSocket';

const MAX_FRAME_BYTES = 32 * 1024;
/** Shared by all of a user's sockets. */
const FRAME_RATE = { limit: 1500, windowMs: 10 * SECOND };
const HEARTBEAT = 30 * SECOND;

export function acceptSockets(context: Context, http: Server, handlers: FrameHandler[]) {
  const sockets = new WebSocketServer({
    noServer: true,
    path: SOCKET_PATH,
    maxPayload: MAX_FRAME_BYTES,
  });
  const handlersByType = new Map(handlers.map(handler => [handler.kind.type, handler]));
  const frameQuota = createQuota(context, FRAME_RATE);
  const awaitingPong = new WeakSet<WebSocket>();

  http.on('upgrade', (request, stream, head) =>
    sockets.handleUpgrade(request, stream, head, socket => {
      socket.on('pong', () => awaitingPong.delete(socket));
      serveSocket(context, socket, stream, handlersByType, frameQuota);
    }),
  );

  const heartbeat = setInterval(() => {
    for (const socket of sockets.clients) {
      if (awaitingPong.has(socket)) socket.terminate();
      awaitingPong.add(socket);
      socket.ping();
    }
  }, HEARTBEAT).unref();

  return {
    close() {
      clearInterval(heartbeat);
      sockets.close();
      sockets.clients.forEach(socket => socket.close(closeCodes.goingAway));
      setTimeout(() => sockets.clients.forEach(socket => socket.terminate()), SECOND).unref();
    },
  };
}
