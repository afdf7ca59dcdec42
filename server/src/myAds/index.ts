import type { MetricCounts } from '@sikka/contract/adStats';
import { stateAfter, type AdStatus } from '@sikka/contract/adStatus';
import {
  myAdsEndpoints,
  type BulkAction,
  type MyAd,
  type StatusCounts,
} from '@sikka/contract/myAds';
import { isoTime } from '@sikka/contract/time';
import type { AdRow } from '../ads/adRow';
import { getConfirmationDueAt } from '../ads/confirmationDueAt';
import type { Context, Feature } from '../feature';
import { pageOf } from '../http/paging';
import { route, type Call } from '../http/route';
import { buildSearchFilter } from './searchFilter';

type MyAdRow = AdRow & MetricCounts;

export function myAdsFeature(context: Context): Feature {
  const { db, ads, cards, jobs } = context;

  function presentMyAd(row: MyAdRow): MyAd {
    const ownerFields = {
      hiddenReason: row.hiddenReason,
      updatedAt: isoTime(row.updatedAt),
      confirmationDueAt: getConfirmationDueAt(row),
      totals: { views: row.views, favourites: row.favourites, chats: row.chats },
    };
    return row.kind === 'car'
      ? { ...cards.ofCar(row), ...ownerFields, vin: row.vin }
      : { ...cards.ofPlate(row), ...ownerFields };
  }

  /** The numbers of the matching ads in each status, newest first, from one scan of the index. */
  function findMatchesByStatus(sellerId: string, searchText: string) {
    const filter = buildSearchFilter(context, sellerId, searchText);
    const groups = db.all<{ status: AdStatus; numsJson: string }>(
      `SELECT status, json_group_array(num) AS numsJson FROM ads INDEXED BY ads_for_owner_search
       WHERE sellerId = :sellerId AND ${filter.sql} GROUP BY status`,
      { ...filter.params, sellerId },
    );
    const parseNums = (json: string) => (JSON.parse(json) as number[]).sort((a, b) => b - a);
    return new Map(groups.map(({ status, numsJson }) => [status, parseNums(numsJson)]));
  }

  const loadRows = (nums: number[]) =>
    db.all<MyAdRow>(
      `SELECT ads.*, ifnull(views, 0) AS views, ifnull(favourites, 0) AS favourites,
         ifnull(chats, 0) AS chats
       FROM json_each(?) CROSS JOIN ads ON num = value LEFT JOIN ad_total_stats ON adNum = num`,
      JSON.stringify(nums),
    );

  function listAds({ user, query }: Call<typeof myAdsEndpoints.list>) {
    const matchesByStatus = findMatchesByStatus(user.id, query.q);
    const statusCounts: StatusCounts = { draft: 0, active: 0, paused: 0, sold: 0, hidden: 0 };
    for (const [status, nums] of matchesByStatus) statusCounts[status] = nums.length;

    const matches = matchesByStatus.get(query.status) ?? [];
    const page = pageOf(query, {
      total: matches.length,
      rows: ({ after, offset, limit }) =>
        loadRows(matches.filter(num => num < after).slice(offset, offset + limit)),
      keyOf: row => row.num,
      present: rows => rows.map(presentMyAd),
    });
    return { ...page, statusCounts };
  }

  /** Returns the ids that it skipped, such as that of an ad hidden after it was selected. */
  async function changeStatuses(sellerId: string, ids: string[], action: BulkAction) {
    const pendingIds = [...new Set(ids)];
    const skippedIds: string[] = [];

    function changeNextStatus() {
      const id = pendingIds.shift();
      if (id === undefined) return false;
      const ad = ads.find(id);
      if (ad?.sellerId === sellerId && stateAfter(ad, action)) ads.act(ad, action);
      else skippedIds.push(id);
      return true;
    }

    await jobs.run({
      name: 'change statuses',
      runBatch: batch => batch.runSteps(changeNextStatus),
    });
    return skippedIds;
  }

  return {
    routes: [
      route(myAdsEndpoints.list, listAds),
      route(myAdsEndpoints.changeStatus, async ({ user, body }) => ({
        skippedIds: await changeStatuses(user.id, body.ids, body.action),
      })),
    ],
  };
}
