import type { AdKind } from '@sikka/contract/adFields';
import type { AdStatus } from '@sikka/contract/adStatus';
import type { MyAdSort } from '@sikka/contract/myAds';
import { MINUTE } from '@sikka/contract/time';
import type { Context } from '../feature';
import { buildSearchFilter } from './searchFilter';

// A sort key is `value * NUM_RANGE + ads.num`, so it is unique and serves as a page cursor.
// It is a safe integer for values of up to 90 million.
const NUM_RANGE = 100_000_000;

const selectTotal = (expression: string) =>
  `ifnull((SELECT ${expression} FROM ad_total_stats WHERE adNum = num), 0)`;

/** The highest value comes first. */
const SORT_VALUES: Record<MyAdSort, string> = {
  newest: '0',
  oldest: `-ifnull(publishedAt, createdAt) / ${MINUTE}`,
  priceAsc: '-ifnull(priceAed, 0)',
  priceDesc: 'ifnull(priceAed, 0)',
  viewsDesc: selectTotal('views'),
  viewsAsc: selectTotal('-views'),
  leadsDesc: selectTotal('chats + calls'),
  leadsAsc: selectTotal('-(chats + calls)'),
};

export const getAdNum = (sortKey: number) => ((sortKey % NUM_RANGE) + NUM_RANGE) % NUM_RANGE;

/** The sort keys of the matching ads in each status, descending, from one scan of the index. */
export function findSortKeys(
  context: Context,
  sellerId: string,
  { q, kind, sort }: { q: string; kind?: AdKind; sort: MyAdSort },
) {
  const filter = buildSearchFilter(context, sellerId, q);
  const groups = context.db.all<{ status: AdStatus; keysJson: string }>(
    `SELECT status, json_group_array((${SORT_VALUES[sort]}) * ${NUM_RANGE} + num) AS keysJson
     FROM ads INDEXED BY ads_for_owner_search
     WHERE sellerId = :sellerId AND kind = ifnull(:kind, kind) AND ${filter.sql} GROUP BY status`,
    { ...filter.params, sellerId, kind: kind ?? null },
  );
  const parseKeys = (json: string) => (JSON.parse(json) as number[]).sort((a, b) => b - a);
  return new Map(groups.map(({ status, keysJson }) => [status, parseKeys(keysJson)]));
}
