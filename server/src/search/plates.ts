import type { PlateFilters } from '@sikka/contract/filters';
import { patternsOf } from '@sikka/contract/plates';
import { choicesOf } from '@sikka/contract/vocabulary';
import type { Context } from '../feature';
import { createTermMatcher } from './commonTerms';
import { anyChoice, anyOfTopic, isAmong, sharedFilters } from './filterKinds';
import type { Market } from './market';
import { asTerm, findShapes, numberTerms, placedDigits, shapeOf } from './plateNumbers';
import { termsOf } from './words';

// A code is read as a number in base 36. The leading 1 keeps "", "0" and "00" apart.
const packCode = (code: string) => parseInt(`1${code}`, 36);
const unpackCode = (packed: number) => packed.toString(36).slice(1).toUpperCase();

export function createPlateMarket({ db }: Pick<Context, 'db'>): Market<PlateFilters> {
  const hasAnyTerm = createTermMatcher(db, 'plate');
  const hasFragment = (fragment: string) => hasAnyTerm([asTerm(fragment)]);

  return {
    kind: 'plate',

    filters: {
      ...sharedFilters('plate', hasAnyTerm),
      emirates: anyOfTopic('emirate'),
      digitCounts: anyChoice('digitCount', [1, 2, 3, 4, 5], ad => [ad.number?.length ?? null]),
      patterns: anyChoice('pattern', choicesOf('platePattern'), ad => patternsOf(ad.number ?? '')),
      codes: {
        column: {
          name: 'code',
          of: ad => packCode(ad.code ?? ''),
          options: { of: packed => [packed], labels: codes => codes.map(unpackCode) },
        },
        conditions: codes => [isAmong('code', codes.map(packCode))],
      },
      number: {
        column: { name: 'shape', of: ad => shapeOf(ad.number ?? '') },
        conditions: pattern => [
          isAmong('shape', findShapes(pattern)),
          ...placedDigits(pattern).map(hasFragment),
        ],
      },
      contains: { conditions: digits => [hasFragment(digits)] },
      startsWith: { conditions: digits => [hasFragment(`^${digits}`)] },
      endsWith: { conditions: digits => [hasFragment(`${digits}$`)] },
    },

    indexes: [
      ['code', 'emirate', 'priceAed'],
      ['shape', 'emirate', 'priceAed'],
      ['pattern', 'digitCount', 'emirate', 'priceAed'],
    ],
    countRollups: [],
    tallyRollups: [
      ['emirate', 'digitCount', 'sellerType'],
      ['emirate', 'digitCount', 'priceAed'],
      ['shape', 'digitCount', 'pattern', 'emirate'],
    ],

    terms: ({ code, number, description }) => [
      ...numberTerms(number ?? ''),
      ...termsOf(`${code}-${number} ${description}`),
    ],
  };
}
