import { adEndpoints } from '@sikka/contract/ads';
import { saleEndpoints } from '@sikka/contract/sales';
import { MINUTE } from '@sikka/contract/time';
import { presentAd } from '../ads/details';
import { createEraser } from '../core/erasure';
import { onEvent } from '../core/events';
import type { Context, Feature } from '../feature';
import { route } from '../http/route';
import { relistAd } from './relistAd';
import { createSales } from './sales';

// One request can copy 20 photos and a video.
const RELIST_RATE = { limit: 30, windowMs: MINUTE };

export function salesFeature(context: Context): Feature {
  const { db, ads } = context;
  const sales = createSales(context);

  return {
    routes: [
      route(adEndpoints.sold, ({ user, params, body }) =>
        presentAd(context, sales.recordSale(ads.owned(params.id, user), body), user),
      ),
      route(saleEndpoints.get, ({ user, params }) => ({
        sale: sales.findSale(params.id, user.id),
      })),
      route(
        saleEndpoints.relist,
        async ({ user, params }) =>
          presentAd(context, await relistAd(context, ads.owned(params.id, user), user), user),
        RELIST_RATE,
      ),
    ],

    listeners: [
      onEvent('adsChanged', ({ changes }) => {
        for (const { before, after } of changes) {
          if (!after) db.run('DELETE FROM sales WHERE adId = ? AND buyerId IS NULL', before?.id);
        }
      }),
    ],

    erasure: {
      eraseVisibleRows: createEraser(db, [
        'DELETE FROM sales WHERE sellerId = :userId',
        'UPDATE sales SET buyerId = NULL WHERE buyerId = :userId',
      ]),
    },
  };
}
