import { LRUCache } from 'lru-cache';
import type { Core } from './core';

/** Bounds the memory of a quota. The least recently active keys are forgotten. */
const MAX_KEYS = 100_000;

export interface Rate {
  limit: number;
  windowMs: number;
}

export type Quota = ReturnType<typeof createQuota>;

/** A rate limit for what is not an HTTP request. It is held in memory, so a restart resets it. */
export function createQuota({ now, settings }: Core, { limit, windowMs }: Rate) {
  const windows = new LRUCache<string, { endsAt: number; used: number }>({
    maxSize: MAX_KEYS,
    sizeCalculation: () => 1,
  });

  return {
    /** Returns false, and counts nothing, if `amount` would take `key` past the limit. */
    tryConsume(key: string, amount = 1) {
      let window = windows.get(key);
      if (!window || window.endsAt <= now()) {
        window = { endsAt: now() + windowMs, used: 0 };
        windows.set(key, window);
      }
      if (window.used + amount > limit * settings.rateLimitFactor) return false;
      window.used += amount;
      return true;
    },
  };
}
