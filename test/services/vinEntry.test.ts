import { findVin } from '../../src/screens/sell/car/findVin';
import { ACCORD } from '../support/selling';

test.each([
  `I${ACCORD}`,
  `*${ACCORD}*`,
  `VIN:${ACCORD},MFD 03/03,NH578`,
  `12345678901234567 ${ACCORD}`,
  `https://example.com/car?vin=${ACCORD.toLowerCase()}&lang=ar`,
  '1HG CM826 33A-004352',
])('finds the VIN in %s', text => expect(findVin(text)).toBe(ACCORD));

test.each(['', 'P215/60R16 94V', `${ACCORD}99`, '12345678901234567'])(
  'guesses no VIN from "%s"',
  text => expect(findVin(text)).toBeUndefined(),
);
