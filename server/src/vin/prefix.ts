import { decodeVIN } from 'universal-vin-decoder';
import type { Catalogue } from '../catalogue/catalogue';
import { hasCheckDigit, isNorthAmerican, marksSecondCycle, possibleYears } from './structure';
import { agreed, type Vpic } from './vpic';

// What can still be said of a VIN that neither vPIC nor the makers' tables know.

/** Geely, Astra Daihatsu, FAW, BAIC and JAC build other brands under these. */
const SHARED_PREFIX = /^(L6T|MHK|LFP|LNB|LJ1)/;
/** A note about one rebadged model, or about years gone by, does not cover the whole prefix. */
const PARTIAL_NOTE = /(made|built) by|until|through|\d-\d{4}/;

/** The makes in a note such as "Chery Jaguar Land Rover". */
function makesNamedIn({ findMake }: Catalogue, note: string) {
  const words = note.split(/\P{L}+/u);
  const pairs = words.slice(1).map((word, at) => `${words[at]} ${word}`);
  return [...words, ...pairs].flatMap(name => findMake(name)?.name ?? []);
}

/** The make, if the two tables of prefixes leave exactly one. */
export function makeByPrefix(catalogue: Catalogue, vpic: Vpic, vin: string) {
  if (SHARED_PREFIX.test(vin)) return undefined;
  const spelled = (name: string) => catalogue.findMake(name)?.name ?? name;
  const note = (vin[2] !== '9' && decodeVIN(vin).info?.manufacturer) || '';
  const noted = note
    .split(' & ')
    .flatMap(clause => (PARTIAL_NOTE.test(clause) ? [] : makesNamedIn(catalogue, clause)));
  const registered = vpic.makes(vin).map(spelled);
  const inBoth = registered.filter(name => noted.includes(name));
  const make = agreed(inBoth.length > 0 ? inBoth : [...registered, ...noted]);

  // A pattern too doubtful to fill a field can still cast doubt: a Genesis under Hyundai's prefix.
  const [year = 0] = possibleYears(vin);
  const doubted = vpic
    .facts(vin, year)
    .some(fact => fact.makeName && spelled(fact.makeName) !== make);
  return doubted ? undefined : make;
}

/** The year, for the countries that always put it in position 10. */
export function yearByPrefix(vin: string) {
  const byLaw = vin.startsWith('L') || (isNorthAmerican(vin) && marksSecondCycle(vin));
  return byLaw && hasCheckDigit(vin) ? possibleYears(vin)[0] : undefined;
}
