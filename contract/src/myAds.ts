import { z } from 'zod';
import { carCard, confirmationDueAt, plateCard } from './ads';
import { metricCounts } from './adStats';
import { adStatuses } from './adStatus';
import { endpoint, listOf, pageQuery } from './endpoint';
import { id, text, timestamp } from './fields';
import { limits } from './limits';

/** A bulk change is one transaction, which blocks other requests while it runs. */
export const MAX_BULK_AD_COUNT = 100;

export const bulkActions = ['resume', 'pause', 'sold'] as const;
export type BulkAction = (typeof bulkActions)[number];

const ownerFields = {
  hiddenReason: z.string().nullable(),
  updatedAt: timestamp,
  confirmationDueAt,
  totals: metricCounts.describe('Over the whole life of the ad.'),
};

const myAd = z.discriminatedUnion('kind', [
  carCard.extend({ ...ownerFields, vin: z.string().nullable() }).meta({ id: 'MyCarAd' }),
  plateCard.extend(ownerFields).meta({ id: 'MyPlateAd' }),
]);
export type MyAd = z.output<typeof myAd>;

const statusCounts = z.record(z.enum(adStatuses), z.int());
export type StatusCounts = z.output<typeof statusCounts>;

export const myAdsEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/me/ads',
    summary: 'Your ads in one status, the last created first',
    access: 'account',
    query: pageQuery.extend({
      status: z.enum(adStatuses, 'notAChoice').default('active'),
      q: text(limits.nameLength).describe('Make, model, trim, year, VIN or plate.').default(''),
    }),
    reply: listOf(myAd).extend({
      statusCounts: statusCounts.describe('How many ads match `q` in each status.'),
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
