import { publishProblems } from '@sikka/contract/adFields';
import {
  stockPublishingEndpoints as endpoints,
  type StockCar,
} from '@sikka/contract/stockPublishing';
import type { AdRow } from '../ads/adRow';
import { changeOwnAds } from '../ads/changeOwnAds';
import type { Context, Feature } from '../feature';
import { pageOf } from '../http/paging';
import { route, type Call } from '../http/route';
import { createFileNameMatcher, type CarIdentifiers } from './fileNameMatcher';

/** An empty car with one photo lacks exactly the required fields. */
const REQUIRED_COLUMNS = Object.keys(publishProblems({ kind: 'car' }, 1));
const IS_COMPLETE = ['photoCount > 0', ...REQUIRED_COLUMNS.map(name => `${name} IS NOT NULL`)].join(
  ' AND ',
);

const listMissingFields = (ad: AdRow) => Object.keys(publishProblems(ad, ad.photoCount));

export function stockPublishingFeature(context: Context): Feature {
  const { db, ads, cards } = context;

  const presentCar = (ad: AdRow): StockCar => ({
    ...cards.ofCar(ad),
    stockNumber: ad.stockNumber,
    vin: ad.vin,
  });

  const findAds = (ids: string[]) => ids.flatMap(id => ads.find(id) ?? []);

  function matchPhotos({ user, body }: Call<typeof endpoints.matchPhotos>) {
    const unsoldCars = db.all<CarIdentifiers>(
      `SELECT id, stockNumber, vin FROM ads
       WHERE sellerId = ? AND status IN ('draft', 'active', 'paused') AND kind = 'car'`,
      user.id,
    );
    const adIds = body.fileNames.map(createFileNameMatcher(unsoldCars));
    const matchedIds = [...new Set(adIds)].filter(id => id !== null);
    return { adIds, cars: findAds(matchedIds).map(presentCar) };
  }

  function checkDrafts({ user, query }: Call<typeof endpoints.checkDrafts>) {
    const drafts = db.all<{ num: number; id: string; isComplete: 0 | 1 }>(
      `SELECT num, id, ${IS_COMPLETE} AS isComplete FROM ads
       WHERE sellerId = ? AND status = 'draft' AND kind = 'car' ORDER BY num DESC`,
      user.id,
    );
    const groups = {
      complete: drafts.filter(draft => draft.isComplete),
      incomplete: drafts.filter(draft => !draft.isComplete),
    };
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
