import { vin, vinEndpoints } from '@sikka/contract/vin';
import { z } from 'zod';
import { parseInput } from '../core/errors';
import type { Context, Feature } from '../feature';
import { route } from '../http/route';

const vinParams = z.object({ vin });

export function vinFeature({ vinDecoder }: Context): Feature {
  return {
    routes: [
      route(vinEndpoints.decode, ({ params }) =>
        vinDecoder.lookUpVin(parseInput(vinParams, params).vin),
      ),
    ],
    stop: vinDecoder.closeDatabase,
  };
}
