import type { VinSpecs } from '@sikka/contract/vin';
import type { Catalogue } from '../catalogue/catalogue';
import { matchVpic } from './match';
import { namesFrom } from './names';
import { makeByPrefix, yearByPrefix } from './prefix';
import { specsFrom } from './specs';
import { hasCheckDigit, isNorthAmerican, possibleYears } from './structure';
import type { Fact, Vpic } from './vpic';

/** vPIC takes the Patrol for its American twin, the Armada. */
const PATROL = /^(JN8.Y[12]NY|JN1...Y6[12])/;

const patrol = (vin: string): VinSpecs => ({
  makeName: 'Nissan',
  modelName: 'Patrol',
  year: vin.startsWith('JN8') && hasCheckDigit(vin) ? possibleYears(vin)[0] : undefined,
});

/** Sold in the Gulf as the Cerato, Carnival, Tiida and X-Trail, under the same codes. */
const AMERICAN_NAMES = ['Forte', 'Sedona', 'Versa', 'Rogue'];
const ENGINE_FIELDS: Fact['field'][] = ['fuel', 'litres', 'cc'];

/** An engine that America never got marks a relative of the match: a Prado, not a Land Cruiser. */
const mayBeGulfRelative = (vin: string, facts: Fact[], { modelName = '' }: VinSpecs) =>
  !isNorthAmerican(vin) &&
  (AMERICAN_NAMES.includes(modelName) || !facts.some(fact => ENGINE_FIELDS.includes(fact.field)));

/** The specs that a well-formed VIN gives for certain. Any of them may be missing. */
export function decodeVin(catalogue: Catalogue, vpic: Vpic, vin: string): VinSpecs {
  if (PATROL.test(vin)) return patrol(vin);

  const match = matchVpic(vpic, vin);
  if (!match) return { makeName: makeByPrefix(catalogue, vpic, vin), year: yearByPrefix(vin) };

  const names = namesFrom(catalogue, match.facts);
  if (mayBeGulfRelative(vin, match.facts, names)) {
    return { makeName: names.makeName, year: match.year };
  }
  const model = catalogue.findModel(names.makeName ?? '', names.modelName ?? '');
  return { ...names, year: match.year, ...specsFrom(match.facts, model) };
}
