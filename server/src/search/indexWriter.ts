import { adKinds, type AdKind } from '@sikka/contract/adFields';
import { flatGroup } from 'd3-array';
import type { Context } from '../feature';
import { addToBlob, Bitmap, EMPTY_BLOB, getMinimum, removeFromBlob, uniteBlobs } from './bitmap';
import { invalidateChunkCache } from './chunkCache';
import {
  ALL_ADS_KEY,
  listColumns,
  listEntries,
  toThresholdKey,
  type IndexEntry,
  type ListedAd,
  type Market,
} from './market';
import { forEachMarket } from './markets';

/** How many values of `ads.num` one row covers. Its bitmap is then at most 32 kB. */
export const CHUNK_SIZE = 2 ** 18;

export const ACTIVE_ADS = `SELECT ads.*, sellerType FROM ads CROSS JOIN users ON users.id = sellerId
  WHERE status = 'active'`;

const JSON_VALUES = '(SELECT value FROM json_each(?))';

interface BitmapRow {
  id: number;
  key: string;
  label: string | null;
  bitmap: Buffer;
}

/** A key, with the ads that have it. */
type PostingList = IndexEntry & { nums: number[] };

function buildPostingLists(market: Market, ads: ListedAd[]): PostingList[] {
  const listsByKey = new Map<string, PostingList>();
  for (const ad of ads) {
    for (const entry of listEntries(market, ad)) {
      const list = listsByKey.get(entry.key);
      if (list) list.nums.push(ad.num);
      else listsByKey.set(entry.key, { ...entry, nums: [ad.num] });
    }
  }
  const thresholdLists = listColumns(market).flatMap(column =>
    column.thresholds.map(threshold => ({
      key: toThresholdKey(column, threshold),
      nums: ads.filter(ad => column.getValue(ad) >= threshold).map(ad => ad.num),
    })),
  );
  return [...thresholdLists.filter(list => list.nums.length > 0), ...listsByKey.values()];
}

/** Writes the index. The ads of one call share each bitmap's update. */
export function createIndexWriter(context: Pick<Context, 'db' | 'catalogue'>) {
  const { db } = context;
  const markets = forEachMarket(context, market => market);

  /** Undefined for an inactive ad, whose removal from the bitmap is still to come. */
  function findLabel(key: string, num: number) {
    const ad = db.get<ListedAd>(`${ACTIVE_ADS} AND num = ?`, num);
    return ad && listEntries(markets[ad.kind], ad).find(entry => entry.key === key)?.label;
  }

  /** A label can be a seller's own spelling, so it follows the first ad that is in the bitmap. */
  function updateBitmap(row: BitmapRow, bitmap: Buffer) {
    const isLabelStale = row.label !== null && getMinimum(bitmap) !== getMinimum(row.bitmap);
    const label = isLabelStale ? (findLabel(row.key, getMinimum(bitmap)) ?? row.label) : row.label;
    db.run('UPDATE search_bitmaps SET label = ?, bitmap = ? WHERE id = ?', label, bitmap, row.id);
  }

  /** Returns the id of the bitmap's row. */
  function addToBitmap(kind: AdKind, chunk: number, { key, label, nums }: PostingList) {
    const row = db.get<BitmapRow>(
      'SELECT id, key, label, bitmap FROM search_bitmaps WHERE kind = ? AND key = ? AND chunk = ?',
      [kind, key, chunk],
    );
    const bitmap = addToBlob(row?.bitmap ?? EMPTY_BLOB, nums);
    if (row) {
      updateBitmap(row, bitmap);
      return row.id;
    }
    const { lastInsertRowid } = db.run(
      'INSERT INTO search_bitmaps (kind, key, chunk, label, bitmap) VALUES (?, ?, ?, ?, ?)',
      [kind, key, chunk, label, bitmap],
    );
    return Number(lastInsertRowid);
  }

  function removeFromBitmap(id: number, ads: Bitmap) {
    const row = db.one<BitmapRow>(
      'SELECT id, key, label, bitmap FROM search_bitmaps WHERE id = ?',
      id,
    );
    const bitmap = removeFromBlob(row.bitmap, ads);
    // A key can be a user's word, so it must not outlive its last ad. The row of all ads stays,
    // because unlisted ads still hold its id.
    const isUnused = bitmap.equals(EMPTY_BLOB) && row.key !== ALL_ADS_KEY;
    if (isUnused) db.run('DELETE FROM search_bitmaps WHERE id = ?', id);
    else updateBitmap(row, bitmap);
  }

  function addAds(kind: AdKind, chunk: number, ads: ListedAd[]) {
    const bitmapIdsByAd = new Map<number, number[]>(ads.map(ad => [ad.num, []]));
    for (const list of buildPostingLists(markets[kind], ads)) {
      const id = addToBitmap(kind, chunk, list);
      for (const num of list.nums) bitmapIdsByAd.get(num)?.push(id);
    }
    for (const [num, ids] of bitmapIdsByAd) {
      db.run('INSERT INTO search_ad_bitmaps VALUES (?, ?)', num, addToBlob(EMPTY_BLOB, ids));
    }
    const columns = listColumns(markets[kind]);
    const insertSql = `INSERT INTO search_${kind} VALUES (?, ${columns.map(() => '?')})`;
    for (const ad of ads) db.run(insertSql, ad.num, ...columns.map(column => column.getValue(ad)));
  }

  function removeAds(nums: number[]) {
    const numsJson = JSON.stringify(nums);
    const bitmapIds = db.column<Buffer>(
      `DELETE FROM search_ad_bitmaps WHERE ad IN ${JSON_VALUES} RETURNING bitmapIds`,
      numsJson,
    );
    const ads = new Bitmap(nums);
    for (const id of uniteBlobs(bitmapIds).toArray()) removeFromBitmap(id, ads);
    for (const kind of adKinds) {
      db.run(`DELETE FROM search_${kind} WHERE num IN ${JSON_VALUES}`, numsJson);
    }
  }

  return {
    /** Removes these ads from every result and count. Their other keys stay until `reindexAds`. */
    unlistAds(nums: number[]) {
      invalidateChunkCache(db);
      const ids = db.column<number>(
        `SELECT id FROM search_bitmaps WHERE kind IN ${JSON_VALUES} AND key = ?`,
        [JSON.stringify(adKinds), ALL_ADS_KEY],
      );
      const ads = new Bitmap(nums);
      for (const id of ids) removeFromBitmap(id, ads);
    },

    /** Indexes these ads as they are now stored, and removes those that are inactive or deleted. */
    reindexAds(nums: number[]) {
      if (nums.length === 0) return;
      invalidateChunkCache(db);
      removeAds(nums);
      const ads = db.all<ListedAd>(`${ACTIVE_ADS} AND num IN ${JSON_VALUES}`, JSON.stringify(nums));
      const getKind = (ad: ListedAd) => ad.kind;
      const getChunk = (ad: ListedAd) => Math.floor(ad.num / CHUNK_SIZE);
      for (const [kind, chunk, group] of flatGroup(ads, getKind, getChunk)) {
        addAds(kind, chunk, group);
      }
    },
  };
}
