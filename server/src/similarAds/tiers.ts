import type { CarFilters, PlateFilters, Search } from '@sikka/contract/filters';
import { patternsOf } from '@sikka/contract/plates';
import type { AdRow } from '../ads/adRow';

const YEAR_TOLERANCE = 2;

function listCarTiers({ makeName, modelName, year, bodyType }: AdRow): CarFilters[] {
  if (!makeName || !modelName || !year || !bodyType) return [];
  const sameModel = { makes: [makeName], models: [modelName] };
  const sameBodyType = { bodyTypes: [bodyType] };
  const similarYear = { yearFrom: year - YEAR_TOLERANCE, yearTo: year + YEAR_TOLERANCE };
  return [{ ...sameModel, ...similarYear }, sameModel, sameBodyType];
}

function listPlateTiers({ emirate, plateType, number }: AdRow): PlateFilters[] {
  if (!emirate || !number) return [];
  const sameType = { plateTypes: [plateType] };
  const sameDigitCount = { ...sameType, digitCounts: [number.length] };
  const sameEmirate = { ...sameType, emirates: [emirate] };
  const sameFormat = { ...sameEmirate, ...sameDigitCount };
  const tiers = [sameFormat, sameDigitCount, sameEmirate];
  const patterns = patternsOf(number);
  return patterns.length > 0 ? [{ ...sameFormat, patterns }, ...tiers] : tiers;
}

/** The searches that find ads like `ad`, the strictest first. An incomplete draft has none. */
export const listSimilarityTiers = (ad: AdRow): Search[] =>
  ad.kind === 'car'
    ? listCarTiers(ad).map(filters => ({ kind: 'car', filters }))
    : listPlateTiers(ad).map(filters => ({ kind: 'plate', filters }));
