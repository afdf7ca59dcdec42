import { z } from 'zod';
import { carCard, confirmationDueAt, plateCard } from './ads';
import { adKinds } from './adKinds';
import { metricCounts } from './adStats';
import { adStatuses } from './adStatus';
import { endpoint, listOf, pageQuery } from './endpoint';
import { id, priceAed, text, timestamp } from './fields';
import { limits } from './limits';
import { languages } from './vocabulary';

/** Per request, so that a reply arrives within the app's timeout. */
export const MAX_BULK_AD_COUNT = 100;

export const bulkActions = ['resume', 'pause', 'sold'] as const;
export type BulkAction = (typeof bulkActions)[number];

export const myAdSorts = [
  'newest',
  'oldest',
  'priceAsc',
  'priceDesc',
  'viewsDesc',
  'viewsAsc',
  'leadsDesc',
  'leadsAsc',
] as const;
export type MyAdSort = (typeof myAdSorts)[number];

const ownerFields = {
  hiddenReason: z.string().nullable(),
  updatedAt: timestamp,
  soldAt: timestamp.nullable().default(null),
  confirmationDueAt,
  totals: metricCounts.describe('Over the whole life of the ad.'),
};

const myAd = z.discriminatedUnion('kind', [
  carCard
    .extend({
      ...ownerFields,
      vin: z.string().nullable(),
      stockNumber: z.string().nullable().default(null),
    })
    .meta({ id: 'MyCarAd' }),
  plateCard.extend(ownerFields).meta({ id: 'MyPlateAd' }),
]);
export type MyAd = z.output<typeof myAd>;

const statusCounts = z.record(z.enum(adStatuses), z.int());
export type StatusCounts = z.output<typeof statusCounts>;

const listFilters = {
  status: z.enum(adStatuses, 'notAChoice').default('active'),
  q: text(limits.nameLength)
    .describe('Make, model, trim, year, VIN, stock number or plate.')
    .default(''),
};

const adSummary = z.object({ id, title: z.string(), priceAed: z.int().nullable() });
export type AdSummary = z.output<typeof adSummary>;

const priceUpdate = z.strictObject({ id, fromAed: z.int(), toAed: priceAed });
export type PriceUpdate = z.output<typeof priceUpdate>;

export const myAdsEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/me/ads',
    summary: 'Your ads in one status',
    access: 'account',
    query: pageQuery.extend({
      ...listFilters,
      kind: z.enum(adKinds, 'notAChoice').optional(),
      sort: z.enum(myAdSorts, 'notAChoice').default('newest'),
    }),
    reply: listOf(myAd).extend({
      statusCounts: statusCounts.describe('How many ads match `q` in each status.'),
    }),
  }),
  listAll: endpoint({
    method: 'GET',
    path: '/me/ads/all',
    summary: 'The id, title and price of all your ads in one status',
    access: 'account',
    query: z.object({ ...listFilters, language: z.enum(languages).default('en') }),
    reply: z.object({ items: z.array(adSummary) }),
  }),
  reprice: endpoint({
    method: 'POST',
    path: '/me/ads/prices',
    summary: 'Change the prices of several of your active or paused ads',
    access: 'member',
    body: z.strictObject({
      prices: z.array(priceUpdate).min(1, 'required').max(MAX_BULK_AD_COUNT, 'tooLong'),
    }),
    reply: z.object({
      skippedIds: z
        .array(id)
        .describe(
          'Ads that are not yours, in another status, or priced at neither `fromAed` nor `toAed`.',
        ),
    }),
  }),
  changeStatus: endpoint({
    method: 'POST',
    path: '/me/ads/status',
    summary: 'Pause, resume or mark sold several of your ads',
    access: 'member',
    body: z.strictObject({
      ids: z.array(id).min(1, 'required').max(MAX_BULK_AD_COUNT, 'tooLong'),
      action: z.enum(bulkActions, 'notAChoice'),
    }),
    reply: z.object({
      skippedIds: z
        .array(id)
        .describe('Ads that are deleted, not yours, or in a status that forbids `action`.'),
    }),
  }),
};
