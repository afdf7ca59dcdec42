import type { CarPriceSubject } from '@sikka/contract/carPrices';
import { foldName } from '@sikka/contract/text';
import type { AskingPrice } from '../valuation';

export type ModelNames = Pick<CarPriceSubject, 'makeName' | 'modelName'>;

/** What distinguishes cars of one model. */
export interface CarAttributes extends Pick<
  CarPriceSubject,
  'year' | 'mileageKm' | 'regionalSpecs' | 'generationId'
> {
  variantName: string | null;
  trimKey: string | null;
}

/** A car's row in `asking_prices`. */
export type CarPrice = AskingPrice & CarAttributes & { segmentKey: string };

/** A rating depends only on ads within this many model years. */
export const MAX_RATING_YEAR_DISTANCE = 3;

export const getCarAttributes = (
  car: CarPriceSubject,
  variantName: string | null,
): CarAttributes => ({
  year: car.year,
  mileageKm: car.mileageKm,
  regionalSpecs: car.regionalSpecs,
  generationId: car.generationId,
  variantName,
  trimKey: car.trimName ? foldName(car.trimName) : null,
});

export const getModelKey = ({ makeName, modelName }: ModelNames) =>
  `${foldName(makeName)}/${foldName(modelName)}`;

export const getCarSegmentKey = (modelKey: string, year: number) => `car/${modelKey}/${year}`;

export const getModelKeyOfSegment = (segmentKey: string) =>
  segmentKey.split('/').slice(1, -1).join('/');

export const getYearOfSegment = (segmentKey: string) => Number(segmentKey.split('/').at(-1));

/** `year` and the years within `maxDistance` of it, nearest first. */
export function listNearbyYears(year: number, maxDistance: number) {
  const years = [year];
  for (let distance = 1; distance <= maxDistance; distance++) {
    years.push(year - distance, year + distance);
  }
  return years;
}
