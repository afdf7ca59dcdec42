import type { FrameFields, FrameKind } from '@sikka/contract/live';

/** Returns UTF-8 bytes. Given a string, `ws` and Node would each traverse it for every socket. */
export const encodeFrame = <Kind extends FrameKind>({ type }: Kind, fields: FrameFields<Kind>) =>
  Buffer.from(JSON.stringify({ type, ...fields }));
