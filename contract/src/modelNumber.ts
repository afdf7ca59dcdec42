import type { CarCard } from './ads';

/** 2 to 5 digits that are not part of an engine size, such as 2.0, or of a longer number. */
const MODEL_NUMBER = /(?:^|[^\d.])([1-9]\d{1,4})(?![\d.])/;

/** The number that a car is known by, which its owner may want on a plate: 63 for a G 63. */
export function getModelNumber(car: Pick<CarCard, 'modelName' | 'variantName' | 'variantIsBadge'>) {
  // A variant that is neither a badge nor a bare number is a grade or an engine, such as V12.
  const isVariantNumbered = car.variantIsBadge || /^\d+$/.test(car.variantName ?? '');
  const variantNumber = isVariantNumbered ? car.variantName?.match(MODEL_NUMBER)?.[1] : undefined;
  return variantNumber ?? car.modelName?.match(MODEL_NUMBER)?.[1];
}
