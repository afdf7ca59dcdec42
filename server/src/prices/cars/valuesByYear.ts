import type { YearValue } from '@sikka/contract/prices';
import type { CarValuer } from './carValuer';
import { listNearbyYears, type CarAttributes } from './segments';

const MAX_YEAR_DISTANCE = 3;

/** The value of `car` in each nearby model year that is on sale, at the same mileage per year. */
export function listValuesByYear(
  valuer: CarValuer,
  car: CarAttributes,
  excludedMailbox: string | undefined,
): YearValue[] {
  const getAge = (year: number) => Math.max(1, valuer.currentYear - year);
  return listNearbyYears(car.year, MAX_YEAR_DISTANCE)
    .filter(year => year === car.year || valuer.hasAdsOfYear(year))
    .sort((first, second) => second - first)
    .flatMap(year => {
      const mileageKm = (car.mileageKm * getAge(year)) / getAge(car.year);
      const generationId = year === car.year ? car.generationId : null;
      const subject = { ...car, year, mileageKm, generationId };
      const { typicalAed } = valuer.valueCar(subject, excludedMailbox).estimate;
      return typicalAed ? { year, typicalAed } : [];
    });
}
