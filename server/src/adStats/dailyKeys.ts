import type { Core } from '../core/core';
import { keyedHash } from '../core/secrets';

/** 48 bits: enough to tell apart one day's viewers of one ad. */
const HASH_LENGTH = 8;

/** The set of hashed keys that deduplicates one ad's views and calls on one day. */
export function openDailyKeys({ db, settings }: Core, day: number, adNum: number) {
  // With the day and the ad in the hashed text, a person's stored hashes cannot be linked.
  const toParams = (key: string) => [
    day,
    adNum,
    keyedHash(settings.secret, 'view', `${day} ${adNum} ${key}`).slice(0, HASH_LENGTH),
  ];

  return {
    has: (key: string) =>
      !!db.get(
        'SELECT 1 FROM ad_viewers WHERE day = ? AND adNum = ? AND viewerHash = ?',
        toParams(key),
      ),

    /** Returns whether the key is new. */
    add: (key: string) =>
      db.run(
        'INSERT OR IGNORE INTO ad_viewers (day, adNum, viewerHash) VALUES (?, ?, ?)',
        toParams(key),
      ).changes > 0,
  };
}
