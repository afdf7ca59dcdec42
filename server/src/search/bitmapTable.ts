import type { AdKind } from '@sikka/contract/adFields';
import type { Db } from '../core/db';
import { addToBlob, EMPTY_BLOB, getMinimum, removeFromBlob } from './bitmap';
import type { ChunkCache } from './chunkCache';
import { ALL_ADS_KEY } from './market';

/** What a row of `search_bitmaps` stands for. */
export interface BitmapKey {
  kind: AdKind;
  key: string;
  chunk: number;
  label: string | null;
}

interface BitmapRow extends BitmapKey {
  id: number;
  bitmap: Buffer;
}

/** `findLabel` gives an ad's label for a key, or undefined if the ad is not listed. */
export function createBitmapTable(
  db: Db,
  chunkCache: ChunkCache,
  findLabel: (key: string, num: number) => string | undefined,
) {
  const findRow = ({ kind, key, chunk }: BitmapKey) =>
    db.get<BitmapRow>('SELECT * FROM search_bitmaps WHERE kind = ? AND key = ? AND chunk = ?', [
      kind,
      key,
      chunk,
    ]);

  /** A label can be a seller's own spelling, so it follows the first ad that is in the bitmap. */
  function updateRow(row: BitmapRow, bitmap: Buffer) {
    if (bitmap.equals(row.bitmap)) return;
    const isLabelStale = row.label !== null && getMinimum(bitmap) !== getMinimum(row.bitmap);
    const label = isLabelStale ? (findLabel(row.key, getMinimum(bitmap)) ?? row.label) : row.label;
    chunkCache.invalidateKey(row.kind, row.key);
    db.run('UPDATE search_bitmaps SET label = ?, bitmap = ? WHERE id = ?', label, bitmap, row.id);
  }

  function insertRow({ kind, key, chunk, label }: BitmapKey, bitmap: Buffer) {
    chunkCache.invalidateKey(kind, key);
    const { lastInsertRowid } = db.run(
      'INSERT INTO search_bitmaps (kind, key, chunk, label, bitmap) VALUES (?, ?, ?, ?, ?)',
      [kind, key, chunk, label, bitmap],
    );
    return Number(lastInsertRowid);
  }

  function deleteRow(row: BitmapRow) {
    chunkCache.invalidateKey(row.kind, row.key);
    db.run('DELETE FROM search_bitmaps WHERE id = ?', row.id);
  }

  return {
    /** Returns the id of the bitmap's row. */
    addAds(bitmapKey: BitmapKey, nums: number[]) {
      const row = findRow(bitmapKey);
      if (!row) return insertRow(bitmapKey, addToBlob(EMPTY_BLOB, nums));
      updateRow(row, addToBlob(row.bitmap, nums));
      return row.id;
    },

    removeAds(id: number, nums: number[]) {
      const row = db.one<BitmapRow>('SELECT * FROM search_bitmaps WHERE id = ?', id);
      const bitmap = removeFromBlob(row.bitmap, nums);
      // A key can be a user's word, so it must not outlive its last ad. The row of all ads stays,
      // because unlisted ads still hold its id.
      if (bitmap.equals(EMPTY_BLOB) && row.key !== ALL_ADS_KEY) deleteRow(row);
      else updateRow(row, bitmap);
    },
  };
}
