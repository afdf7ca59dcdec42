import { adKinds } from '@sikka/contract/adFields';
import { group } from 'd3-array';
import type { Context } from '../feature';
import { addToBlob, EMPTY_BLOB, listBlobValues } from './bitmap';
import { createBitmapTable, type BitmapKey } from './bitmapTable';
import type { ChunkCache } from './chunkCache';
import { ACTIVE_ADS } from './listedAds';
import { ALL_ADS_KEY, listColumns, listEntries, toThresholdKey, type ListedAd } from './market';
import { forEachMarket } from './markets';

/** How many values of `ads.num` one row covers. Its bitmap is then at most 32 kB. */
export const CHUNK_SIZE = 2 ** 18;

const JSON_VALUES = '(SELECT value FROM json_each(?))';

/** How the bitmaps must change to match one stored ad. */
interface AdDiff {
  num: number;
  /** Undefined for an inactive or deleted ad. */
  ad: ListedAd | undefined;
  /** The rows of `search_bitmaps` that are to hold the ad, as far as they are known. */
  bitmapIds: number[];
  staleIds: number[];
  missingKeys: BitmapKey[];
}

/** Writes the index. Only the keys that have changed are written, once for all ads of a call. */
export function createIndexWriter(
  context: Pick<Context, 'db' | 'catalogue'>,
  chunkCache: ChunkCache,
) {
  const { db } = context;
  const markets = forEachMarket(context, market => market);
  const findListedAd = (num: number) => db.get<ListedAd>(`${ACTIVE_ADS} AND num = ?`, num);

  const bitmaps = createBitmapTable(db, chunkCache, (key, num) => {
    const ad = findListedAd(num);
    return ad && listEntries(markets[ad.kind], ad).find(entry => entry.key === key)?.label;
  });

  function listBitmapKeys(ad: ListedAd) {
    const { kind } = ad;
    const chunk = Math.floor(ad.num / CHUNK_SIZE);
    const thresholdEntries = listColumns(markets[kind]).flatMap(column => {
      const value = column.getValue(ad);
      return column.thresholds
        .filter(threshold => value >= threshold)
        .map(threshold => ({ key: toThresholdKey(column, threshold), label: undefined }));
    });
    return [...listEntries(markets[kind], ad), ...thresholdEntries].map(
      ({ key, label }): BitmapKey => ({ kind, key, chunk, label: label ?? null }),
    );
  }

  function readStoredKeys(num: number) {
    const [blob] = db.column<Buffer>('SELECT bitmapIds FROM search_ad_bitmaps WHERE ad = ?', num);
    if (!blob) return [];
    // Hundreds of rows reach JavaScript sooner as one JSON text.
    const [json = '[]'] = db.column<string>(
      `SELECT json_group_array(json_array(bitmaps.id, bitmaps.key, label))
       FROM json_each(?) CROSS JOIN search_bitmaps AS bitmaps ON bitmaps.id = value`,
      JSON.stringify(listBlobValues(blob)),
    );
    return JSON.parse(json) as [id: number, key: string, label: string | null][];
  }

  function diffAd(num: number): AdDiff {
    const ad = findListedAd(num);
    const missingKeys = new Map(ad && listBitmapKeys(ad).map(each => [each.key, each]));
    const [bitmapIds, staleIds]: [number[], number[]] = [[], []];
    for (const [id, key, label] of readStoredKeys(num)) {
      if (missingKeys.get(key)?.label === label) {
        bitmapIds.push(id);
        // An unlisted ad holds the id of this bitmap without being in it.
        if (key !== ALL_ADS_KEY) missingKeys.delete(key);
      } else {
        staleIds.push(id);
      }
    }
    return { num, ad, bitmapIds, staleIds, missingKeys: [...missingKeys.values()] };
  }

  function removeStaleKeys(diffs: AdDiff[]) {
    const removals = diffs.flatMap(({ num, staleIds }) => staleIds.map(id => ({ id, num })));
    for (const [id, members] of group(removals, removal => removal.id)) {
      const nums = members.map(member => member.num);
      bitmaps.removeAds(id, nums);
    }
  }

  /** Completes each diff's `bitmapIds`. */
  function addMissingKeys(diffs: AdDiff[]) {
    const additions = new Map<string, { bitmapKey: BitmapKey; members: AdDiff[] }>();
    for (const diff of diffs) {
      for (const bitmapKey of diff.missingKeys) {
        const name = `${bitmapKey.kind} ${bitmapKey.chunk} ${bitmapKey.key}`;
        const addition = additions.get(name);
        if (addition) addition.members.push(diff);
        else additions.set(name, { bitmapKey, members: [diff] });
      }
    }
    for (const { bitmapKey, members } of additions.values()) {
      const nums = members.map(member => member.num);
      const id = bitmaps.addAds(bitmapKey, nums);
      for (const member of members) member.bitmapIds.push(id);
    }
  }

  function saveAdRows(ad: ListedAd, bitmapIds: number[]) {
    db.run(
      'REPLACE INTO search_ad_bitmaps VALUES (?, ?)',
      ad.num,
      addToBlob(EMPTY_BLOB, bitmapIds),
    );
    const columns = listColumns(markets[ad.kind]);
    const names = columns.map(column => column.name);
    const newValues = `(${names.map(name => `excluded.${name}`)})`;
    db.run(
      `INSERT INTO search_${ad.kind} (num, ${names}) VALUES (?, ${names.map(() => '?')})
       ON CONFLICT DO UPDATE SET (${names}) = ${newValues} WHERE (${names}) != ${newValues}`,
      [ad.num, ...columns.map(column => column.getValue(ad))],
    );
  }

  function deleteAdRows(num: number) {
    db.run('DELETE FROM search_ad_bitmaps WHERE ad = ?', num);
    for (const kind of adKinds) db.run(`DELETE FROM search_${kind} WHERE num = ?`, num);
  }

  return {
    /** Removes these ads from every result and count. Their other keys stay until `reindexAds`. */
    unlistAds(nums: number[]) {
      const ids = db.column<number>(
        `SELECT id FROM search_bitmaps WHERE kind IN ${JSON_VALUES} AND key = ?`,
        [JSON.stringify(adKinds), ALL_ADS_KEY],
      );
      for (const id of ids) bitmaps.removeAds(id, nums);
    },

    /** Indexes these ads as they are now stored, and removes those that are inactive or deleted. */
    reindexAds(nums: number[]) {
      const diffs = [...new Set(nums)].map(diffAd);
      removeStaleKeys(diffs);
      addMissingKeys(diffs);
      for (const { num, ad, bitmapIds } of diffs) {
        if (ad) saveAdRows(ad, bitmapIds);
        else deleteAdRows(num);
      }
    },
  };
}
