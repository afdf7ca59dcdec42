import { LRUCache } from 'lru-cache';
import type { Core } from './core';

/** Bounds the memory of a quota. The least recently active keys are evicted. */
const MAX_KEYS = 100_000;

export interface Rate {
  limit: number;
  windowMs: number;
}

export type Quota = ReturnType<typeof createQuota>;

/** Returns a function that gives a key's current window, which starts with the key's first use. */
function createWindows<Usage>({ now }: Core, windowMs: number, createUsage: () => Usage) {
  const windows = new LRUCache<string, { endsAt: number; used: Usage }>({
    maxSize: MAX_KEYS,
    sizeCalculation: () => 1,
  });

  return function getWindow(key: string) {
    let window = windows.get(key);
    if (!window || window.endsAt <= now()) {
      window = { endsAt: now() + windowMs, used: createUsage() };
      windows.set(key, window);
    }
    return window;
  };
}

/** A rate limit for what is not an HTTP request. It is held in memory, so a restart resets it. */
export function createQuota(core: Core, { limit, windowMs }: Rate) {
  const getWindow = createWindows(core, windowMs, () => 0);

  return {
    /** Returns false, and counts nothing, if `amount` would take `key` past the limit. */
    tryConsume(key: string, amount = 1) {
      const window = getWindow(key);
      if (window.used + amount > limit * core.settings.rateLimitFactor) return false;
      window.used += amount;
      return true;
    },
  };
}

/** A quota that counts each item once in a window, however often it is used. */
export function createDistinctQuota(core: Core, { limit, windowMs }: Rate) {
  const getWindow = createWindows(core, windowMs, () => new Set<string>());

  return {
    /** Returns 0 if `itemId` is within the limit, and otherwise the milliseconds until it will be. */
    consume(key: string, itemId: string) {
      const { used, endsAt } = getWindow(key);
      if (!used.has(itemId) && used.size >= limit * core.settings.rateLimitFactor) {
        return Math.max(1, endsAt - core.now());
      }
      used.add(itemId);
      return 0;
    },
  };
}
