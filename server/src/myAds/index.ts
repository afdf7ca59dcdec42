import type { MetricCounts } from '@sikka/contract/adStats';
import { stateAfter } from '@sikka/contract/adStatus';
import { adTitle } from '@sikka/contract/adTitle';
import type { Reply } from '@sikka/contract/endpoint';
import {
  myAdsEndpoints,
  type BulkAction,
  type MyAd,
  type PriceUpdate,
  type StatusCounts,
} from '@sikka/contract/myAds';
import { HOUR, isoTime, MINUTE } from '@sikka/contract/time';
import type { AdRow } from '../ads/adRow';
import { changeOwnAds } from '../ads/changeOwnAds';
import { getConfirmationDueAt } from '../ads/confirmationDueAt';
import type { Context, Feature } from '../feature';
import { pageOf } from '../http/paging';
import { route, type Call } from '../http/route';
import { findSortKeys, getAdNum } from './sortKeys';

// One reply can list 20,000 ads.
const LIST_ALL_RATE = { limit: 30, windowMs: MINUTE };
// Each request adds up to 100 rows of price history. This reprices the largest account three times.
const REPRICE_RATE = { limit: 600, windowMs: HOUR };

type MyAdRow = AdRow & MetricCounts;

export function myAdsFeature(context: Context): Feature {
  const { db, ads, cards, jobs } = context;

  function presentMyAd(row: MyAdRow): MyAd {
    const ownerFields = {
      hiddenReason: row.hiddenReason,
      updatedAt: isoTime(row.updatedAt),
      confirmationDueAt: getConfirmationDueAt(row),
      soldAt: row.soldAt === null ? null : isoTime(row.soldAt),
      totals: { views: row.views, favourites: row.favourites, chats: row.chats, calls: row.calls },
    };
    return row.kind === 'car'
      ? { ...cards.ofCar(row), ...ownerFields, vin: row.vin, stockNumber: row.stockNumber }
      : { ...cards.ofPlate(row), ...ownerFields };
  }

  const loadRows = (nums: number[]) =>
    db.all<MyAdRow>(
      `SELECT ads.*, ifnull(views, 0) AS views, ifnull(favourites, 0) AS favourites,
         ifnull(chats, 0) AS chats, ifnull(calls, 0) AS calls
       FROM json_each(?) CROSS JOIN ads ON num = value LEFT JOIN ad_total_stats ON adNum = num`,
      JSON.stringify(nums),
    );

  function listAds({ user, query }: Call<typeof myAdsEndpoints.list>) {
    const keysByStatus = findSortKeys(context, user.id, query);
    const statusCounts: StatusCounts = { draft: 0, active: 0, paused: 0, sold: 0, hidden: 0 };
    for (const [status, keys] of keysByStatus) statusCounts[status] = keys.length;

    const matches = keysByStatus.get(query.status) ?? [];
    const page = pageOf(query, {
      total: matches.length,
      rows: ({ after, offset, limit }) =>
        matches.filter(key => key < after).slice(offset, offset + limit),
      keyOf: key => key,
      present: keys => loadRows(keys.map(getAdNum)).map(presentMyAd),
    });
    return { ...page, statusCounts };
  }

  async function listAllAds({ user, query }: Call<typeof myAdsEndpoints.listAll>) {
    const keys =
      findSortKeys(context, user.id, { ...query, sort: 'newest' }).get(query.status) ?? [];
    const items: Reply<typeof myAdsEndpoints.listAll>['items'] = [];
    await jobs.runForEach('list all ads of a seller', keys.map(getAdNum), num => {
      const [row] = cards.rowsByNums([num]);
      if (row?.sellerId !== user.id) return;
      const { id, priceAed } = row;
      items.push({ id, title: adTitle(cards.of(row), query.language), priceAed });
    });
    return { items };
  }

  function changeStatus(ad: AdRow, action: BulkAction) {
    if (!stateAfter(ad, action)) return false;
    ads.act(ad, action);
    return true;
  }

  /** Accepts an ad that already has the new price, so a request can be repeated. */
  function repriceAd(ad: AdRow, updates: PriceUpdate[]) {
    const update = updates.find(({ id }) => id === ad.id);
    if (!update || (ad.status !== 'active' && ad.status !== 'paused')) return false;
    if (ad.priceAed !== update.fromAed) return ad.priceAed === update.toAed;
    ads.update(ad, { priceAed: update.toAed });
    return true;
  }

  return {
    routes: [
      route(myAdsEndpoints.list, listAds),
      route(myAdsEndpoints.listAll, listAllAds, LIST_ALL_RATE),
      route(myAdsEndpoints.changeStatus, ({ user, body }) =>
        changeOwnAds(context, user.id, body.ids, ad => changeStatus(ad, body.action)),
      ),
      route(
        myAdsEndpoints.reprice,
        ({ user, body: { prices } }) => {
          const ids = prices.map(({ id }) => id);
          return changeOwnAds(context, user.id, ids, ad => repriceAd(ad, prices));
        },
        REPRICE_RATE,
      ),
    ],
  };
}
