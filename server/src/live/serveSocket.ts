import { MB } from '@sikka/contract/limits';
import { closeCodes, liveFrames } from '@sikka/contract/live';
import { SECOND } from '@sikka/contract/time';
import { randomUUID } from 'node:crypto';
import type { Duplex } from 'node:stream';
import type { WebSocket } from 'ws';
import { asRefusal, parseInput, Refusal } from '../core/errors';
import type { Quota } from '../core/quota';
import type { Context } from '../feature';
import { isAppOutdated } from '../http/versionCheck';
import { encodeFrame } from './encodeFrame';
import type { Connection, FrameHandler } from './frameHandler';
import type { LiveConnection } from './live';

const TIME_TO_AUTHENTICATE = 5 * SECOND;
const MAX_UNREAD_BYTES = 4 * MB;

function readFrame(text: string): Record<string, unknown> {
  try {
    return { ...(JSON.parse(text) as object) };
  } catch {
    return {};
  }
}

/** Carries one socket from its `auth` frame to its close. */
export function serveSocket(
  { sessions, live, log, settings }: Context,
  socket: WebSocket,
  stream: Duplex,
  handlers: Map<unknown, FrameHandler>,
  frameQuota: Quota,
) {
  let connection: LiveConnection | undefined;
  const socketId = randomUUID();
  const close = (code: number) => socket.close(code);
  const deadline = setTimeout(close, TIME_TO_AUTHENTICATE, closeCodes.unauthorized);

  function sendEncoded(frame: Buffer) {
    // A client that has stopped reading catches up when it reconnects.
    if (socket.bufferedAmount > MAX_UNREAD_BYTES) return socket.terminate();
    // The frames of one commit leave in one write.
    if (!stream.writableCorked) {
      stream.cork();
      process.nextTick(() => stream.uncork());
    }
    socket.send(frame, { binary: false });
  }

  const send: Connection['send'] = (kind, fields) => sendEncoded(encodeFrame(kind, fields));

  const isOverRate = () => frameQuota.consume(connection?.userId ?? socketId) > 0;

  function authenticate(frame: unknown) {
    try {
      const { accessToken, appVersion } = liveFrames.auth.schema.parse(frame);
      if (isAppOutdated(settings, appVersion)) return close(closeCodes.updateRequired);
      const { user, sessionId } = sessions.authenticate(accessToken);
      connection = { userId: user.id, sessionId, send, sendEncoded, close };
    } catch {
      return close(closeCodes.unauthorized);
    }
    clearTimeout(deadline);
    send(liveFrames.ready, {});
    live.join(connection);
  }

  async function dispatch(frame: Record<string, unknown>, from: Connection) {
    if (frame.type === liveFrames.ping.type) return send(liveFrames.pong, {});
    const handler = handlers.get(frame.type);
    try {
      if (!handler) throw new Refusal(400, 'unknownFrame', 'A frame is JSON with a known type.');
      await handler.handle(parseInput(handler.kind.schema, frame), from);
    } catch (err) {
      const refusal = asRefusal(err);
      if (refusal.status >= 500) log.error({ err }, 'frame failed');
      if (handler?.refuse) handler.refuse(refusal, frame, from);
      else send(liveFrames.error, { code: refusal.code, fields: refusal.fields });
    }
  }

  socket.on('message', data => {
    if (socket.readyState !== socket.OPEN) return;
    if (isOverRate()) return close(closeCodes.tooManyFrames);
    const frame = readFrame(data.toString());
    if (connection) void dispatch(frame, connection);
    else authenticate(frame);
  });
  // `ws` queues a pong for each protocol ping, so pings are subject to the same two limits.
  socket.on('ping', () => {
    if (socket.bufferedAmount > MAX_UNREAD_BYTES) socket.terminate();
    else if (isOverRate()) close(closeCodes.tooManyFrames);
  });
  socket.on('error', err => log.debug({ err }, 'socket failed'));
  socket.on('close', () => {
    clearTimeout(deadline);
    if (connection) live.leave(connection);
  });
}
