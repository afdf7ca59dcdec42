import type { CarPriceSubject } from '@sikka/contract/carPrices';
import { foldName } from '@sikka/contract/text';

export type ModelYear = Pick<CarPriceSubject, 'makeName' | 'modelName' | 'year'>;

/** What distinguishes cars of one model. */
export interface CarAttributes extends Pick<
  CarPriceSubject,
  'year' | 'mileageKm' | 'regionalSpecs'
> {
  trimKey: string | null;
}

export const getCarAttributes = (car: CarPriceSubject): CarAttributes => ({
  year: car.year,
  mileageKm: car.mileageKm,
  regionalSpecs: car.regionalSpecs,
  trimKey: car.trimName ? foldName(car.trimName) : null,
});

export const getModelKey = ({ makeName, modelName }: ModelYear) =>
  `${foldName(makeName)}/${foldName(modelName)}`;

export const getCarSegmentKey = (modelKey: string, year: number) => `car/${modelKey}/${year}`;
