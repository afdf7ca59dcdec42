import type { Frame, FrameFields, FrameKind } from '@sikka/contract/live';
import type { Refusal } from '../core/errors';

/** One signed-in socket. */
export interface Connection {
  userId: string;
  sessionId: string;
  send<Kind extends FrameKind>(kind: Kind, fields: FrameFields<Kind>): void;
  close(code: number): void;
}

export interface FrameHandler {
  kind: FrameKind;
  handle(frame: unknown, from: Connection): unknown;
  /** Answers a frame that was invalid or refused, in place of the plain `error` frame. */
  refuse?(refusal: Refusal, frame: Record<string, unknown>, from: Connection): void;
}

/** Joins a frame of the contract to the code that acts on it. */
export const onFrame = <Kind extends FrameKind>(
  kind: Kind,
  handle: (frame: Frame<Kind>, from: Connection) => unknown,
  refuse?: FrameHandler['refuse'],
): FrameHandler => ({ kind, handle, refuse });
