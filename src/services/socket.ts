import {
  closeCodes,
  liveFrames,
  SOCKET_PATH,
  type Frame,
  type FrameFields,
  type FrameKind,
} from '@sikka/contract/live';
import { parseReply } from '@sikka/contract/reply';
import { SECOND } from '@sikka/contract/time';
import { APP_VERSION } from './appVersion';
import { firstOf } from './firstOf';
import type { Session } from './session';
import { createSignal } from './signal';

const FIRST_RETRY = SECOND / 2;
const LONGEST_RETRY = 30 * SECOND;
const QUIET_BEFORE_PING = 25 * SECOND;
const TIME_TO_ANSWER = 10 * SECOND;

/** Jitter keeps a restarted server from being met by every phone at once. */
const retryDelay = (failures: number) =>
  Math.min(LONGEST_RETRY, FIRST_RETRY * 2 ** failures) * (0.5 + Math.random() / 2);

/** Returns undefined for a frame that this version cannot parse. */
function parseFrame<Kind extends FrameKind>({ schema }: Kind, frame: unknown) {
  try {
    return parseReply(schema, frame) as Frame<Kind>;
  } catch {
    return undefined;
  }
}

export type Socket = ReturnType<typeof createSocket>;

/** The signed-in user's live connection. Between `open` and `close` it reconnects by itself. */
export function createSocket(apiUrl: string, session: Session) {
  const frames = createSignal<{ type: string }>();
  const readiness = createSignal<boolean>();
  const updateRequired = createSignal();
  let wire: WebSocket | undefined;
  let ready = false;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** One thing is awaited at a time: the next attempt, the next ping, or an answer. */
  function after(delay: number, step: () => void) {
    if (timer) clearTimeout(timer);
    timer = setTimeout(step, delay);
  }

  function setReady(value: boolean) {
    if (ready === value) return;
    ready = value;
    readiness.emit(value);
  }

  function write<Kind extends FrameKind>({ type }: Kind, fields: FrameFields<Kind>) {
    // The socket is CLOSING for a moment before `onclose` reports it.
    if (wire?.readyState === WebSocket.OPEN) wire.send(JSON.stringify({ type, ...fields }));
  }

  function close() {
    if (timer) clearTimeout(timer);
    if (wire) wire.onopen = wire.onmessage = wire.onclose = null;
    wire?.close();
    wire = undefined;
    setReady(false);
  }

  function reconnect() {
    close();
    after(retryDelay(failures++), connect);
  }

  function ping() {
    write(liveFrames.ping, {});
    after(TIME_TO_ANSWER, reconnect);
  }

  function receive(frame: { type: string }) {
    after(QUIET_BEFORE_PING, ping);
    if (frame.type !== liveFrames.ready.type) return frames.emit(frame);
    failures = 0;
    setReady(true);
  }

  function connect() {
    const credential = session.credential();
    if (!credential) return;
    wire = new WebSocket(apiUrl.replace(/^http/, 'ws') + SOCKET_PATH);
    after(TIME_TO_ANSWER, reconnect);
    wire.onopen = () =>
      write(liveFrames.auth, { accessToken: credential.accessToken, appVersion: APP_VERSION });
    wire.onmessage = ({ data }) => receive(JSON.parse(String(data)) as { type: string });
    // A close follows every error, and a renewal that fails is tried again after the next one.
    wire.onerror = () => {};
    wire.onclose = ({ code }) => {
      if (code === closeCodes.updateRequired) updateRequired.emit();
      if (code === closeCodes.unauthorized) credential.renew().catch(() => {});
      reconnect();
    };
  }

  return {
    close,
    isReady: () => ready,
    onReadyChange: readiness.listen,
    onUpdateRequired: updateRequired.listen,

    open() {
      close();
      failures = 0;
      connect();
    },

    /** A dead connection can look ready for a while. This asks the server, and reconnects if it is. */
    async isAlive() {
      if (!ready) return false;
      ping();
      return firstOf<boolean>(settle => [
        frames.listen(() => settle(true)),
        readiness.listen(settle),
      ]);
    },

    /** Drops the frame unless the socket is ready. */
    send<Kind extends FrameKind>(kind: Kind, fields: FrameFields<Kind>) {
      if (ready) write(kind, fields);
    },

    on: <Kind extends FrameKind>(kind: Kind, listener: (frame: Frame<Kind>) => void) =>
      frames.listen(frame => {
        const parsed = frame.type === kind.type && parseFrame(kind, frame);
        if (parsed) listener(parsed);
      }),
  };
}
