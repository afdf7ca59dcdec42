import { LRUCache } from 'lru-cache';
import type { Core } from './core';

/** Bounds the memory of a quota. The least recently active keys are evicted. */
const MAX_KEYS = 100_000;

export interface Rate {
  limit: number;
  windowMs: number;
}

export type Quota = ReturnType<typeof createQuota>;

/** The windows of a quota's keys. Each starts with its key's first use, and a restart resets it. */
function createWindows<Usage>({ now, settings }: Core, rate: Rate, createUsage: () => Usage) {
  const windows = new LRUCache<string, { endsAt: number; used: Usage }>({
    maxSize: MAX_KEYS,
    sizeCalculation: () => 1,
  });

  return {
    getWindow(key: string) {
      let window = windows.get(key);
      if (!window || window.endsAt <= now()) {
        window = { endsAt: now() + rate.windowMs, used: createUsage() };
        windows.set(key, window);
      }
      return window;
    },

    getRetryAfterMs: ({ endsAt }: { endsAt: number }, total: number) =>
      total > Math.ceil(rate.limit * settings.rateLimitFactor) ? Math.max(1, endsAt - now()) : 0,
  };
}

/** A rate limit for what is not an HTTP request. */
export function createQuota(core: Core, rate: Rate) {
  const { getWindow, getRetryAfterMs } = createWindows(core, rate, () => 0);

  return {
    /** Returns 0 within the limit. Past it, counts nothing and returns the milliseconds to wait. */
    consume(key: string, amount = 1) {
      const window = getWindow(key);
      const retryAfterMs = getRetryAfterMs(window, window.used + amount);
      if (retryAfterMs === 0) window.used += amount;
      return retryAfterMs;
    },
  };
}

/** Like `createQuota`, but counts each item once in a window, however often it is used. */
export function createDistinctQuota(core: Core, rate: Rate) {
  const { getWindow, getRetryAfterMs } = createWindows(core, rate, () => new Set<string>());

  return {
    consume(key: string, itemId: string) {
      const window = getWindow(key);
      if (window.used.has(itemId)) return 0;
      const retryAfterMs = getRetryAfterMs(window, window.used.size + 1);
      if (retryAfterMs === 0) window.used.add(itemId);
      return retryAfterMs;
    },
  };
}
