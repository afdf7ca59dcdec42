import { vin, vinEndpoints } from '@sikka/contract/vin';
import { z } from 'zod';
import type { AdRow } from '../ads/adRow';
import { parseInput } from '../core/errors';
import type { Context, Feature } from '../feature';
import { route } from '../http/route';

const vinParams = z.object({ vin });

export function vinFeature({ db, vinDecoder }: Context): Feature {
  return {
    routes: [
      route(vinEndpoints.decode, ({ params }) =>
        vinDecoder.lookUpVin(parseInput(vinParams, params).vin),
      ),
      route(vinEndpoints.ownAds, ({ user, params }) => ({
        items: db.all<Pick<AdRow, 'id' | 'status'>>(
          `SELECT id, status FROM ads WHERE sellerId = ? AND vin = ? AND status != 'sold'
           ORDER BY status = 'draft', num LIMIT 20`,
          [user.id, parseInput(vinParams, params).vin],
        ),
      })),
    ],
    stop: vinDecoder.closeDatabase,
  };
}
