import type { Catalogue } from '../catalogue/catalogue';
import { decodeVin } from './decode';
import { openVpic } from './vpic';

export type VinDecoder = ReturnType<typeof createVinDecoder>;

export function createVinDecoder(catalogue: Catalogue) {
  const vpic = openVpic();
  return {
    decodeVin: (vin: string) => decodeVin(catalogue, vpic, vin),
    closeDatabase: vpic.close,
  };
}
