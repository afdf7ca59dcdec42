import { z } from 'zod';
import { carCard } from './ads';
import { endpoint, listOf, pageQuery } from './endpoint';
import { id } from './fields';
import { MAX_BULK_AD_COUNT } from './myAds';

/** File systems allow names of 255 bytes, so this many fit in one JSON body. */
export const MAX_FILE_NAMES_PER_REQUEST = 200;

export const draftGroups = ['complete', 'incomplete'] as const;
export type DraftGroup = (typeof draftGroups)[number];

const stockCar = carCard
  .extend({ stockNumber: z.string().nullable(), vin: z.string().nullable() })
  .meta({ id: 'StockCar' });
export type StockCar = z.output<typeof stockCar>;

const checkedDraft = stockCar.extend({
  missingFields: z.array(z.string()).describe('What publishing needs. `mediaKeys` is a photo.'),
});
export type CheckedDraft = z.output<typeof checkedDraft>;

export const stockPublishingEndpoints = {
  matchPhotos: endpoint({
    method: 'POST',
    path: '/stock/photos/match',
    summary: 'Find your unsold cars by the stock number or VIN in file names',
    access: 'member',
    body: z.strictObject({
      fileNames: z.array(z.string().max(255, 'tooLong')).max(MAX_FILE_NAMES_PER_REQUEST, 'tooLong'),
    }),
    reply: z.object({
      adIds: z.array(id.nullable()).describe('By file name. Null if it names no car, or several.'),
      cars: z.array(stockCar),
    }),
  }),
  checkDrafts: endpoint({
    method: 'GET',
    path: '/stock/drafts/check',
    summary: 'Your car drafts that can be published, or those that cannot',
    access: 'account',
    query: pageQuery.extend({ group: z.enum(draftGroups, 'notAChoice').default('complete') }),
    reply: listOf(checkedDraft).extend({ completeIds: z.array(id), incompleteCount: z.int() }),
  }),
  publish: endpoint({
    method: 'POST',
    path: '/stock/publish',
    summary: 'Publish several of your drafts',
    access: 'member',
    body: z.strictObject({
      ids: z.array(id).min(1, 'required').max(MAX_BULK_AD_COUNT, 'tooLong'),
      showPhone: z.boolean().optional().describe('Replaces the setting of each draft.'),
    }),
    reply: z.object({
      skippedIds: z.array(id).describe('Ads that are incomplete, hidden, deleted or not yours.'),
    }),
  }),
};
