import { vin, vinEndpoints } from '@sikka/contract/vin';
import { join } from 'node:path';
import { z } from 'zod';
import { parseInput } from '../core/errors';
import type { Context, Feature } from '../feature';
import { route } from '../http/route';
import { shippedPath } from '../shippedPath';
import { cachedCut } from './cutCache';
import { decodeVin } from './decode';
import { openVpic, type Vpic } from './vpic';

const vinParams = z.object({ vin });

export function vinFeature({ catalogue, settings, log }: Context): Feature {
  // Every server of one install shares the first. The second is for an install that is read-only.
  const folders = [shippedPath('node_modules/.cache/vpic'), join(settings.dataDir, 'vpic')];
  let opening: Promise<Vpic> | undefined;

  function open() {
    opening = cachedCut(folders).then(openVpic);
    opening.catch(err => {
      log.error({ err }, 'VIN data is not ready; the next decode tries again');
      opening = undefined;
    });
    return opening;
  }
  void open();

  return {
    routes: [
      route(vinEndpoints.decode, async ({ params }) => {
        const checked = parseInput(vinParams, params);
        return decodeVin(catalogue, await (opening ?? open()), checked.vin);
      }),
    ],
    stop: () => Promise.allSettled([opening?.then(vpic => vpic.close())]),
  };
}
