import type { CarPriceSubject } from '@sikka/contract/carPrices';
import {
  priceEndpoints,
  priceSubject,
  ratePrice,
  type PriceGuide,
  type PriceSubject,
} from '@sikka/contract/prices';
import { MINUTE } from '@sikka/contract/time';
import type { AdRow } from '../ads/adRow';
import { createTurnQueue } from '../core/eventLoop';
import { onEvent } from '../core/events';
import type { Context, Feature } from '../feature';
import { route, type Route } from '../http/route';
import { createCarValuer } from './cars/carValuer';
import { scheduleMarketEffectsJob } from './cars/marketEffectsJob';
import { scheduleRatingJobs } from './cars/ratingJobs';
import { getCarAttributes } from './cars/segments';
import { listValuesByYear } from './cars/valuesByYear';
import { valuePlate } from './plateValuation';
import { listPriceHistory, recordPrice } from './priceHistory';
import { syncAskingPrices, syncFlags } from './syncAskingPrice';
import { createEmptyValuation, type Valuation } from './valuation';

const VALUATION_RATE = { limit: 1200, windowMs: MINUTE };

export function pricesFeature(context: Context): Feature {
  const { db, ads, cards, catalogue, users } = context;
  const waitForOwnTurn = createTurnQueue();
  scheduleMarketEffectsJob(context);
  scheduleRatingJobs(context);

  /** Resolves the names as saving an ad does. */
  function resolveCar(subject: CarPriceSubject, trimId: string | null = null) {
    const { makeName, modelName, ...identity } = catalogue.identify({ ...subject, trimId });
    return {
      car: getCarAttributes({ ...subject, ...identity }, identity.variantName),
      valuer: createCarValuer(context, {
        makeName: makeName ?? subject.makeName,
        modelName: modelName ?? subject.modelName,
      }),
    };
  }

  function valueSubject(subject: PriceSubject, excludedMailbox?: string, trimId?: string | null) {
    if (subject.kind === 'plate') return valuePlate(db, subject, excludedMailbox);
    const { car, valuer } = resolveCar(subject, trimId);
    return valuer.valueCar(car, excludedMailbox);
  }

  const presentValuation = ({ estimate, comparables }: Valuation) => ({
    ...estimate,
    comparables: cards.rowsByNums(comparables.map(({ adNum }) => adNum)).map(cards.of),
  });

  function getPriceGuide(ad: AdRow): PriceGuide {
    // Undefined for an incomplete draft.
    const subject = priceSubject.safeParse(ad).data;
    const valuation = subject
      ? valueSubject(subject, users.find(ad.sellerId)?.mailbox, ad.trimId)
      : createEmptyValuation([]);
    const { range, isRough } = valuation.estimate;
    const isRatable = ad.kind === 'car' && !isRough;
    return {
      rating: isRatable && ad.priceAed && range ? ratePrice(ad.priceAed, range) : null,
      ...presentValuation(valuation),
    };
  }

  /** A valuation is public and CPU-heavy, so other requests are served between any two. */
  const throttleValuation = (baseRoute: Route): Route => ({
    ...baseRoute,
    rate: VALUATION_RATE,
    handle: call => waitForOwnTurn().then(() => baseRoute.handle(call)),
  });

  const valuationRoutes = [
    route(priceEndpoints.guide, ({ user, params }) => getPriceGuide(ads.visible(params.id, user))),
    route(
      priceEndpoints.estimate,
      ({ user, query }) => valueSubject(query.subject, user?.mailbox).estimate,
    ),
    route(priceEndpoints.valuation, ({ user, query: { subject } }) => {
      if (subject.kind === 'plate') {
        return { ...presentValuation(valuePlate(db, subject, user?.mailbox)), valuesByYear: [] };
      }
      const { car, valuer } = resolveCar(subject);
      return {
        ...presentValuation(valuer.valueCar(car, user?.mailbox)),
        valuesByYear: listValuesByYear(valuer, car, user?.mailbox),
      };
    }),
  ];

  return {
    routes: [
      ...valuationRoutes.map(throttleValuation),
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
      onEvent('adFlagsChanged', event => syncFlags(db, event.targetId)),
    ],
  };
}
