import type { AdRow } from '../ads/adRow';
import type { Db } from '../core/db';

export const IS_UNSOLD_CAR = `kind = 'car' AND coalesce(statusBeforeHidden, status) != 'sold'`;

/** The values that can identify a row's ad. */
export interface CarKeys {
  vin?: string | null;
  adId?: string;
  clientId?: string;
}

const NUMS_BY_KEYS = ['vin', 'id', 'clientId']
  .map(
    column => `SELECT num FROM json_each(:keys) AS lookup
      CROSS JOIN ads ON ads.${column} = lookup.value AND sellerId = :sellerId`,
  )
  .join(' UNION ALL ');
const SELECT_BY_KEYS = `SELECT * FROM ads WHERE num IN (${NUMS_BY_KEYS}) AND kind = 'car'`;

/** Loads, in one query, the seller's cars that any of `keyList` identifies, and indexes them. */
export function loadOwnCars(db: Db, sellerId: string, keyList: CarKeys[]) {
  const keys = keyList.flatMap(({ vin, adId, clientId }) => [vin, adId, clientId]).filter(Boolean);
  const cars = db.all<AdRow & { clientId: string | null }>(SELECT_BY_KEYS, {
    sellerId,
    keys: JSON.stringify(keys),
  });
  const carsById = new Map(cars.map(car => [car.id, car]));
  const carsByClientId = new Map(cars.map(car => [car.clientId, car]));

  return {
    findByVin: ({ vin }: CarKeys): AdRow[] => (vin ? cars.filter(car => car.vin === vin) : []),
    findByReference: ({ adId = '', clientId = '' }: CarKeys): AdRow | undefined =>
      carsById.get(adId) ?? carsByClientId.get(clientId),
  };
}

export type OwnCars = ReturnType<typeof loadOwnCars>;
