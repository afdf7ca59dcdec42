import {
  priceEndpoints,
  priceSubject,
  ratePrice,
  type PriceGuide,
  type PriceSubject,
} from '@sikka/contract/prices';
import type { AdRow } from '../ads/adRow';
import { onEvent } from '../core/events';
import type { Context, Feature } from '../feature';
import { route } from '../http/route';
import { excludeSeller } from './candidates';
import { estimateCarPrice, loadCarCandidates } from './carValuation';
import { valuePlate } from './plateValuation';
import { listPriceHistory, recordPrice } from './priceHistory';
import { scheduleRatingJobs } from './ratingJobs';
import { getCarAttributes, getModelKey } from './segments';
import { syncAskingPrices } from './syncAskingPrice';
import { createEmptyValuation } from './valuation';

export function pricesFeature(context: Context): Feature {
  const { db, ads, cards, users } = context;
  scheduleRatingJobs(context);

  function estimatePrice(subject: PriceSubject, sellerId: string | undefined) {
    const mailbox = sellerId && users.find(sellerId)?.mailbox;
    if (subject.kind === 'plate') return valuePlate(db, subject, mailbox);
    const cars = loadCarCandidates(db, getModelKey(subject), subject.year);
    return estimateCarPrice(getCarAttributes(subject), excludeSeller(cars, mailbox));
  }

  function getPriceGuide(ad: AdRow): PriceGuide {
    // Undefined for an incomplete draft.
    const subject = priceSubject.safeParse(ad).data;
    const { estimate, comparables } = subject
      ? estimatePrice(subject, ad.sellerId)
      : createEmptyValuation([]);
    const { range } = estimate;
    return {
      rating: ad.kind === 'car' && ad.priceAed && range ? ratePrice(ad.priceAed, range) : null,
      ...estimate,
      comparables: cards.rowsByNums(comparables.map(({ adNum }) => adNum)).map(cards.of),
    };
  }

  return {
    routes: [
      route(priceEndpoints.guide, ({ user, params }) =>
        getPriceGuide(ads.visible(params.id, user)),
      ),
      route(
        priceEndpoints.estimate,
        ({ user, query }) => estimatePrice(query.subject, user?.id).estimate,
      ),
      route(priceEndpoints.history, ({ user, params }) => ({
        items: listPriceHistory(db, ads.visible(params.id, user).num),
      })),
    ],

    listeners: [
      onEvent('adsChanged', ({ changes }) => {
        syncAskingPrices(context, changes);
        for (const { after } of changes) {
          if (after) recordPrice(context, after);
        }
      }),
    ],
  };
}
