import { z } from 'zod';
import { appVersion } from './appVersion';

export const SOCKET_PATH = '/ws';

/** Describes one WebSocket frame: `{type, ...fields}`. */
export const frame = <const Type extends string, Shape extends z.ZodRawShape>(
  type: Type,
  fields: Shape,
) => ({ type, schema: z.object({ type: z.literal(type), ...fields }) });

export interface FrameKind {
  type: string;
  schema: z.ZodType;
}
export type Frame<Kind extends FrameKind> = z.output<Kind['schema']>;
type WithoutType<Each> = Each extends unknown ? Omit<Each, 'type'> : never;
export type FrameFields<Kind extends FrameKind> = WithoutType<Frame<Kind>>;

export const liveFrames = {
  auth: frame('auth', { accessToken: z.string().max(200), appVersion: appVersion.optional() }),
  ready: frame('ready', {}),
  /** A phone cannot see protocol pings, so it tests a quiet socket with these. */
  ping: frame('ping', {}),
  pong: frame('pong', {}),
  error: frame('error', { code: z.string(), fields: z.record(z.string(), z.string()).optional() }),
};

export const closeCodes = {
  goingAway: 1001,
  unauthorized: 4401,
  tooManySockets: 4409,
  updateRequired: 4426,
  tooManyFrames: 4429,
} as const;
