import { publishProblems } from '@sikka/contract/adFields';
import type { AdStatus } from '@sikka/contract/adStatus';
import {
  stockPublishingEndpoints as endpoints,
  type DraftGroup,
  type StockCar,
} from '@sikka/contract/stockPublishing';
import type { AdRow } from '../ads/adRow';
import { changeOwnAds } from '../ads/changeOwnAds';
import type { Context, Feature } from '../feature';
import { pageOf } from '../http/paging';
import { route, type Call } from '../http/route';
import { createFileNameMatcher } from './fileNameMatcher';

const listMissingFields = (ad: AdRow) => Object.keys(publishProblems(ad, ad.photoCount));

export function stockPublishingFeature(context: Context): Feature {
  const { db, ads, cards, jobs } = context;

  const presentCar = (ad: AdRow): StockCar => ({
    ...cards.ofCar(ad),
    stockNumber: ad.stockNumber,
    vin: ad.vin,
  });

  const findAds = (ids: string[]) => ids.flatMap(id => ads.find(id) ?? []);

  /** Visits the newest first. A seller can have 20,000, so other requests are served meanwhile. */
  function forEachCar(sellerId: string, statuses: AdStatus[], visitCar: (ad: AdRow) => void) {
    const nums = db.column<number>(
      `SELECT num FROM ads INDEXED BY ads_for_owner_search
       WHERE sellerId = ? AND status IN (SELECT value FROM json_each(?)) AND kind = 'car'
       ORDER BY num DESC`,
      [sellerId, JSON.stringify(statuses)],
    );
    return jobs.runForEach('read the cars of a seller', nums, num => {
      const ad = db.get<AdRow>('SELECT * FROM ads WHERE num = ?', num);
      if (ad?.sellerId === sellerId) visitCar(ad);
    });
  }

  async function matchPhotos({ user, body }: Call<typeof endpoints.matchPhotos>) {
    const matcher = createFileNameMatcher();
    await forEachCar(user.id, ['draft', 'active', 'paused'], matcher.addCar);
    const adIds: (string | null)[] = [];
    await jobs.runForEach('match file names', body.fileNames, fileName =>
      adIds.push(matcher.matchFileName(fileName)),
    );
    const matchedIds = [...new Set(adIds)].filter(id => id !== null);
    return { adIds, cars: findAds(matchedIds).map(presentCar) };
  }

  async function checkDrafts({ user, query }: Call<typeof endpoints.checkDrafts>) {
    const groups: Record<DraftGroup, Pick<AdRow, 'num' | 'id'>[]> = {
      complete: [],
      incomplete: [],
    };
    await forEachCar(user.id, ['draft'], ad => {
      const groupName = listMissingFields(ad).length === 0 ? 'complete' : 'incomplete';
      groups[groupName].push({ num: ad.num, id: ad.id });
    });
    const group = groups[query.group];
    const page = pageOf(query, {
      total: group.length,
      rows: ({ after, offset, limit }) =>
        group.filter(({ num }) => num < after).slice(offset, offset + limit),
      keyOf: draft => draft.num,
      present: rows =>
        findAds(rows.map(({ id }) => id)).map(ad => ({
          ...presentCar(ad),
          missingFields: listMissingFields(ad),
        })),
    });
    return {
      ...page,
      completeIds: groups.complete.map(({ id }) => id),
      incompleteCount: groups.incomplete.length,
    };
  }

  /** Returns whether the ad is published, which it already is when a request is repeated. */
  function publishDraft(ad: AdRow, showPhone = ad.showPhone === 1) {
    if (ad.status !== 'draft') return ad.status !== 'hidden';
    if (listMissingFields(ad).length > 0) return false;
    ads.act(Number(showPhone) === ad.showPhone ? ad : ads.update(ad, { showPhone }), 'publish');
    return true;
  }

  return {
    routes: [
      route(endpoints.matchPhotos, matchPhotos),
      route(endpoints.checkDrafts, checkDrafts),
      route(endpoints.publish, ({ user, body }) =>
        changeOwnAds(context, user.id, body.ids, ad => publishDraft(ad, body.showPhone)),
      ),
    ],
  };
}
