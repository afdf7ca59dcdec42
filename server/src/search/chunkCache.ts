import type { AdKind } from '@sikka/contract/adFields';
import { MB } from '@sikka/contract/limits';
import { sum } from 'd3-array';
import { LRUCache } from 'lru-cache';
import type { Db } from '../core/db';

/** Enough for the option and threshold bitmaps of a million ads. */
const MAX_CACHED_BYTES = 24 * MB;
/** Also bounds the number of entries for keys that no ad has. */
const ENTRY_OVERHEAD_BYTES = 1000;

/** A row of `search_bitmaps`. */
interface Chunk {
  key: string;
  label: string;
  bitmap: Buffer;
}

export type ChunkCache = ReturnType<typeof createChunkCache>;

/** Keeps rows of `search_bitmaps` in memory, because SQLite's page cache skips large BLOBs. */
export function createChunkCache(db: Db) {
  const cache = new LRUCache<string, Chunk[]>({
    maxSize: MAX_CACHED_BYTES,
    sizeCalculation: chunks => ENTRY_OVERHEAD_BYTES + sum(chunks, chunk => chunk.bitmap.length),
  });
  let cachedRevision: string | undefined;

  return {
    /** Call at the start of each transaction that reads chunks. */
    clearIfOutdated() {
      const [revision] = db.column<string>('SELECT revision FROM search_revision');
      if (revision !== cachedRevision) cache.clear();
      cachedRevision = revision;
    },

    /** Every chunk of the keys from `firstKey` to `lastKey`, in order. */
    readChunks(kind: AdKind, firstKey: string, lastKey = firstKey) {
      const cacheKey = `${kind} ${firstKey} ${lastKey}`;
      const cachedChunks = cache.get(cacheKey);
      if (cachedChunks) return cachedChunks;
      const chunks = db.all<Chunk>(
        `SELECT key, label, bitmap FROM search_bitmaps
         WHERE kind = ? AND key BETWEEN ? AND ? ORDER BY key, chunk`,
        [kind, firstKey, lastKey],
      );
      cache.set(cacheKey, chunks);
      return chunks;
    },
  };
}

/** Call with each write. The value is random, so that one which was rolled back never recurs. */
export const invalidateChunkCache = (db: Db) =>
  db.run('UPDATE search_revision SET revision = hex(randomblob(16))');
