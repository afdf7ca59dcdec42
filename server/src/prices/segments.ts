import { getPatternClass, type PriceSubject } from '@sikka/contract/prices';
import { foldName } from '@sikka/contract/text';

type CarSubject = Extract<PriceSubject, { kind: 'car' }>;

export type ModelYear = Pick<CarSubject, 'makeName' | 'modelName' | 'year'>;

/** What distinguishes cars of one model. */
export interface CarAttributes extends Pick<CarSubject, 'year' | 'mileageKm' | 'regionalSpecs'> {
  trimKey: string | null;
}

export const getCarAttributes = (car: CarSubject): CarAttributes => ({
  year: car.year,
  mileageKm: car.mileageKm,
  regionalSpecs: car.regionalSpecs,
  trimKey: car.trimName ? foldName(car.trimName) : null,
});

export const getModelKey = ({ makeName, modelName }: ModelYear) =>
  `${foldName(makeName)}/${foldName(modelName)}`;

export const getCarSegmentKey = (modelKey: string, year: number) => `car/${modelKey}/${year}`;

export function getSegmentKey(subject: PriceSubject) {
  if (subject.kind === 'car') return getCarSegmentKey(getModelKey(subject), subject.year);
  return `plate/${subject.emirate}/${subject.number.length}/${getPatternClass(subject.number)}`;
}
