import { nanoid } from '@reduxjs/toolkit';
import { SECOND } from '@sikka/contract/time';
import type { KeyValueStorage } from '../device/types';
import { deliver, type CourierParts, type SendError, type Unsent } from './courier';
import { createSignal } from './signal';
import {
  EMPTY_OUTBOX,
  loadOutbox,
  saveOutbox,
  type OutboxContents,
  type Pending,
} from './storedOutbox';

/**
 * Stores each message, then sends it. A conversation's messages go one at a time, which keeps their
 * order, and a long upload in one conversation holds up no other.
 */
export function createOutbox(storage: KeyValueStorage, parts: CourierParts) {
  const changes = createSignal();
  const trips = new Map<string, { stop: AbortController; progress?: number }>();
  let contents = EMPTY_OUTBOX;

  const restored = loadOutbox(storage).then(stored => {
    contents = stored;
  });

  async function update(changed: Partial<OutboxContents>) {
    contents = { ...contents, ...changed };
    changes.emit();
    // A phone too full to store a message can still send it.
    await saveOutbox(storage, contents).catch(() => {});
    sendNext();
  }

  function sendNext() {
    const waiting = contents.items.filter(item => !item.failure);
    const underWay = waiting.filter(item => trips.has(item.clientId));
    const busy = new Set(underWay.map(item => item.conversationId));
    for (const item of waiting) {
      if (!busy.has(item.conversationId)) void send(item);
      busy.add(item.conversationId);
    }
  }

  async function send(item: Pending) {
    const trip = { stop: new AbortController(), progress: undefined as number | undefined };
    const { signal } = trip.stop;
    function onProgress(fraction: number | undefined) {
      trip.progress = fraction;
      changes.emit();
    }

    trips.set(item.clientId, trip);
    const failure = await deliver(parts, item, { signal, onProgress }).catch(
      ({ code = 'serverError', retryAfterSeconds }: Partial<SendError>) => ({
        code,
        retryAfterSeconds,
      }),
    );
    if (signal.aborted) return;
    trips.delete(item.clientId);
    await (failure ? setFailure(item, failure) : remove(item));
  }

  function setFailure({ clientId }: Pending, { code, retryAfterSeconds }: SendError) {
    const limitEndsAt = retryAfterSeconds && Date.now() + retryAfterSeconds * SECOND;
    return update({
      items: contents.items.map(item =>
        item.clientId === clientId ? { ...item, failure: code, limitEndsAt } : item,
      ),
    });
  }

  async function drop(dropped: Pending[], ownerId = contents.ownerId) {
    const ids = new Set(dropped.map(item => item.clientId));
    for (const id of ids) {
      trips.get(id)?.stop.abort();
      trips.delete(id);
    }
    await update({ ownerId, items: contents.items.filter(item => !ids.has(item.clientId)) });
    await Promise.allSettled(dropped.map(item => 'file' in item && parts.files.discard(item.file)));
  }

  const remove = (item: Pending) => drop([item]);

  return {
    onChange: changes.listen,
    items: () => contents.items,
    /** How much of a message's file has gone, while it is uploading. */
    progressOf: ({ clientId }: Pending) => trips.get(clientId)?.progress,
    remove,

    /** Queues a failed message again as the newest, which is where the server will put it. */
    retry(item: Pending) {
      const others = contents.items.filter(({ clientId }) => clientId !== item.clientId);
      return update({ items: [...others, { ...item, failure: undefined, queuedAt: Date.now() }] });
    },

    async add(conversationId: string, unsent: Unsent) {
      await restored;
      const item = { ...unsent, conversationId, clientId: nanoid(), queuedAt: Date.now() };
      await update({ items: [...contents.items, item] });
    },

    /** Starts sending this user's messages, and wipes anyone else's. */
    async belongTo(userId: string | null) {
      await restored;
      await drop(userId === contents.ownerId ? [] : contents.items, userId);
    },
  };
}
