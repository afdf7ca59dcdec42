import { MINUTE } from '@sikka/contract/time';
import type { Response } from 'express';
import { finished } from 'node:stream/promises';
import pLimit from 'p-limit';
import { Refusal } from '../core/errors';

const MAX_RUNNING_PREVIEWS = 2;
const MAX_WAITING_PREVIEWS = 20;
const SEND_TIMEOUT_MS = 2 * MINUTE;

const waitUntilSent = (response: Response) =>
  finished(response, { signal: AbortSignal.timeout(SEND_TIMEOUT_MS) }).catch(() =>
    response.destroy(),
  );

/** Bounds the number of sheets in memory over all users. A waiting sheet is on disk. */
export function createPreviewQueue() {
  const runInSlot = pLimit(MAX_RUNNING_PREVIEWS);
  const queuedUserIds = new Set<string>();

  /** The slot is held until `response` is sent, because a slow client keeps its reply in memory. */
  return function enqueue<Result>(userId: string, response: Response, run: () => Promise<Result>) {
    if (queuedUserIds.has(userId)) {
      throw new Refusal(429, 'sheetsBusy', 'An account can preview one sheet at a time.');
    }
    if (runInSlot.pendingCount >= MAX_WAITING_PREVIEWS) {
      throw new Refusal(503, 'sheetsBusy', `${MAX_WAITING_PREVIEWS} sheets are already waiting.`);
    }

    queuedUserIds.add(userId);
    return new Promise<Result>((resolve, reject) => {
      void runInSlot(async () => {
        await run().then(resolve, reject);
        await waitUntilSent(response);
        queuedUserIds.delete(userId);
      });
    });
  };
}
