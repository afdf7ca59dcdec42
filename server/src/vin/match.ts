import { hasCheckDigit, isNorthAmerican, marksSecondCycle, possibleYears } from './structure';
import type { Fact, Vpic } from './vpic';

/** Europe's `ZZZ` filler and Mercedes's type numbers would match American patterns by accident. */
const EUROPEAN_LAYOUT = /^(...ZZZ|W(D[BCDF]|1[KNV]|MX)\d{5})/;

/** A recent Gulf car can fit the pattern of an American one that is 30 years older. */
const mayBeOfOlderCycle = (vin: string) =>
  (isNorthAmerican(vin) || vin.startsWith('J')) && !marksSecondCycle(vin);

const ENGINE_FIELDS: Fact['field'][] = ['fuel', 'litres', 'cc'];

/** An engine that America never got marks a relative of the match: a Prado, not a Land Cruiser. */
const identifiesModel = (vin: string, facts: Fact[]) =>
  facts.some(fact => fact.field === 'model') &&
  (isNorthAmerican(vin) || facts.some(fact => ENGINE_FIELDS.includes(fact.field)));

/** What vPIC knows of a VIN, if the VIN is laid out as the American ones that vPIC describes. */
export function matchVpic(vpic: Vpic, vin: string) {
  if (!hasCheckDigit(vin) || EUROPEAN_LAYOUT.test(vin)) return undefined;
  const years = possibleYears(vin);
  return (mayBeOfOlderCycle(vin) ? years.reverse() : years.slice(0, 1))
    .map(year => ({ year, facts: vpic.facts(vin, year) }))
    .find(({ facts }) => identifiesModel(vin, facts));
}
