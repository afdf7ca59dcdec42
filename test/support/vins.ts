import { checkDigitOf } from '../../server/src/vin/structure';

/** A whole VIN from its first 11 characters. A `_` becomes the valid check digit. */
export function buildVin(start, serial = 123_456) {
  const vin = `${start}${serial}`;
  return vin.replace('_', checkDigitOf(vin));
}
