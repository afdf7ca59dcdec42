import type { Context } from '../../feature';
import { excludeSeller, loadSegmentSample } from '../candidates';
import { createCarProfile } from './carProfile';
import {
  canFillNeighbours,
  estimateCarPrice,
  estimateRoughCarPrice,
  type Candidate,
} from './estimateCarPrice';
import { loadMarketEffects } from './marketEffects';
import {
  getCarSegmentKey,
  getModelKey,
  listNearbyYears,
  MAX_RATING_YEAR_DISTANCE,
  type CarAttributes,
  type CarPrice,
  type ModelNames,
} from './segments';

const MAX_ROUGH_YEAR_DISTANCE = 10;

export type CarValuer = ReturnType<typeof createCarValuer>;

/** Values cars of one model. It reads each sample once, so it serves one request or one job. */
export function createCarValuer(context: Context, names: ModelNames) {
  const model = context.catalogue.findModel(names.makeName, names.modelName);
  const modelKey = getModelKey(names);
  const marketEffects = loadMarketEffects(context);
  const samples = new Map<string, Candidate[]>();
  const createProfile = (car: CarAttributes) => createCarProfile(car, model, marketEffects);

  function loadSample(year: number, variantName?: string) {
    const key = `${year}/${variantName}`;
    const sample =
      samples.get(key) ??
      loadSegmentSample<CarPrice>(context.db, getCarSegmentKey(modelKey, year), variantName).map(
        car => ({ ...car, profile: createProfile(car) }),
      );
    samples.set(key, sample);
    return sample;
  }

  /** A variant has samples of its own, because a rare one may be missing from the newest ads. */
  function loadCandidates({ year, variantName }: CarAttributes, maxYearDistance: number) {
    const years = listNearbyYears(year, maxYearDistance);
    const cars = years.flatMap(nearbyYear => loadSample(nearbyYear));
    if (!variantName) return cars;
    return [
      ...years.flatMap(nearbyYear => loadSample(nearbyYear, variantName)),
      ...cars.filter(car => car.variantName !== variantName),
    ];
  }

  /** Widens the years only as far as needed, so a popular model costs one or two samples. */
  function valueFromComparables(car: CarAttributes, excludedMailbox: string | undefined) {
    const profile = createProfile(car);
    let candidates: Candidate[] = [];
    for (let yearDistance = 0; yearDistance <= MAX_RATING_YEAR_DISTANCE; yearDistance++) {
      candidates = excludeSeller(loadCandidates(car, yearDistance), excludedMailbox);
      if (canFillNeighbours(profile, candidates)) break;
    }
    return estimateCarPrice(profile, candidates);
  }

  return {
    currentYear: marketEffects.currentYear,
    valueFromComparables,
    hasAdsOfYear: (year: number) => loadSample(year).length > 0,

    /** Falls back to a rough estimate. */
    valueCar(car: CarAttributes, excludedMailbox: string | undefined) {
      const valuation = valueFromComparables(car, excludedMailbox);
      if (valuation.estimate.range) return valuation;
      const candidates = loadCandidates(car, MAX_ROUGH_YEAR_DISTANCE);
      return estimateRoughCarPrice(createProfile(car), excludeSeller(candidates, excludedMailbox));
    },
  };
}
