import { z } from 'zod';
import type { KeyValueStorage } from '../device/types';
import type { Parcel } from './courier';

const STORAGE_KEY = 'sikka.outbox';

/** Increase this when a stored field changes, and convert the earlier versions in `loadOutbox`. */
const OUTBOX_VERSION = 1;

/** A message that the server has not acknowledged. `failure` is the code of why it was given up. */
export type Pending = Parcel & {
  queuedAt: number;
  failure?: string;
  /** Set if `failure` is a rate limit. */
  limitEndsAt?: number;
};

export interface OutboxContents {
  ownerId: string | null;
  items: Pending[];
}

export const EMPTY_OUTBOX: OutboxContents = { ownerId: null, items: [] };

const storedOutbox = z.object({
  // Release 0.1.0 stored version 1 without this field.
  version: z.literal(OUTBOX_VERSION).prefault(1),
  ownerId: z.string().nullable(),
  items: z.array(z.custom<Pending>()),
});

/** Returns an empty outbox if the stored one is corrupt or newer, so that nothing is sent wrongly. */
export async function loadOutbox(storage: KeyValueStorage): Promise<OutboxContents> {
  const json = await storage.getItem(STORAGE_KEY);
  try {
    return json ? storedOutbox.parse(JSON.parse(json)) : EMPTY_OUTBOX;
  } catch {
    return EMPTY_OUTBOX;
  }
}

export const saveOutbox = (storage: KeyValueStorage, { ownerId, items }: OutboxContents) =>
  storage.setItem(STORAGE_KEY, JSON.stringify({ version: OUTBOX_VERSION, ownerId, items }));
