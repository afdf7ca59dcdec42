import type { Sort } from '@sikka/contract/search';

/** Ties go by the ad's number, in the same direction, so every ad has one place in each order. */
export const orders: Record<Sort, { column: string; direction: 'ASC' | 'DESC' }> = {
  newest: { column: 'publishedAt', direction: 'DESC' },
  priceAsc: { column: 'priceAed', direction: 'ASC' },
  priceDesc: { column: 'priceAed', direction: 'DESC' },
  mileageAsc: { column: 'mileageKm', direction: 'ASC' },
  yearDesc: { column: 'year', direction: 'DESC' },
  digitsAsc: { column: 'digitCount', direction: 'ASC' },
};
