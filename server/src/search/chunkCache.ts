import type { AdKind } from '@sikka/contract/adFields';
import { MB } from '@sikka/contract/limits';
import { sum } from 'd3-array';
import { LRUCache } from 'lru-cache';
import type { Db } from '../core/db';
import { parseBlob, type Bitmap } from './bitmap';

/** Enough for the option and threshold bitmaps of a million ads. */
const MAX_CACHED_BYTES = 24 * MB;
/** Also bounds the number of entries for keys that no ad has. */
const ENTRY_OVERHEAD_BYTES = 1000;
const LAST_CODE_POINT = '\u{10FFFF}';

/** A row of `search_bitmaps`. Its bitmap is frozen, because queries share it. */
interface Chunk {
  key: string;
  label: string;
  bitmap: Bitmap;
  byteCount: number;
}

export type ChunkCache = ReturnType<typeof createChunkCache>;

/** Keeps rows of `search_bitmaps` in memory, because SQLite's page cache skips large BLOBs. */
export function createChunkCache(db: Db) {
  const cache = new LRUCache<string, Chunk[]>({
    maxSize: MAX_CACHED_BYTES,
    sizeCalculation: chunks => ENTRY_OVERHEAD_BYTES + sum(chunks, chunk => chunk.byteCount),
  });

  function readRange(cacheKey: string, kind: AdKind, firstKey: string, lastKey: string) {
    const cachedChunks = cache.get(cacheKey);
    if (cachedChunks) return cachedChunks;
    const rows = db.all<{ key: string; label: string; blob: Buffer }>(
      `SELECT key, label, bitmap AS blob FROM search_bitmaps
       WHERE kind = ? AND key BETWEEN ? AND ? ORDER BY key, chunk`,
      [kind, firstKey, lastKey],
    );
    const chunks = rows.map(({ key, label, blob }) => ({
      key,
      label,
      bitmap: parseBlob(blob).freeze(),
      byteCount: blob.length,
    }));
    cache.set(cacheKey, chunks);
    return chunks;
  }

  return {
    clear: () => cache.clear(),

    readByKey: (kind: AdKind, key: string) => readRange(`${kind} key ${key}`, kind, key, key),

    readByPrefix: (kind: AdKind, prefix: string) =>
      readRange(`${kind} prefix ${prefix}`, kind, prefix, prefix + LAST_CODE_POINT),

    /** Call with each write to a row of `key`. */
    invalidateKey(kind: AdKind, key: string) {
      cache.delete(`${kind} key ${key}`);
      for (let length = 1; length <= key.length; length++) {
        cache.delete(`${kind} prefix ${key.slice(0, length)}`);
      }
    },
  };
}
