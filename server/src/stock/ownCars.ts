import { isSold } from '@sikka/contract/adStatus';
import type { StockAd } from '@sikka/contract/stock';
import { foldName } from '@sikka/contract/text';
import type { AdRow } from '../ads/adRow';
import type { Db } from '../core/db';

export const IS_UNSOLD_CAR = `kind = 'car' AND coalesce(statusBeforeHidden, status) != 'sold'`;

/** Bounds the work for a VIN or a stock number that many of a seller's ads share. */
const MAX_CARS_PER_KEY = 10;

/** The values that can identify a row's ad. `ad` has normalized names. */
interface CarKeys {
  ad: StockAd;
  adId?: string;
  clientId?: string;
}

export const areNamesDifferent = (first?: string | null, second?: string | null) =>
  !!first && !!second && foldName(first) !== foldName(second);

export const isOtherModel = (ad: StockAd, car: AdRow) =>
  areNamesDifferent(ad.makeName, car.makeName) || areNamesDifferent(ad.modelName, car.modelName);

/** Showrooms reuse stock numbers, so a number identifies a car only if the other values agree. */
function isOtherCar(ad: StockAd, car: AdRow) {
  if (ad.vin && car.vin) return ad.vin !== car.vin;
  return isOtherModel(ad, car) || (!!ad.year && !!car.year && ad.year !== car.year);
}

export type OwnCars = ReturnType<typeof createOwnCars>;

export function createOwnCars(db: Db, sellerId: string) {
  function findBy(column: 'id' | 'vin' | 'stockNumber' | 'clientId', value?: string | null) {
    if (!value) return [];
    return db.all<AdRow>(
      `SELECT * FROM ads WHERE ${column} = :value AND sellerId = :sellerId AND kind = 'car'
       ORDER BY num DESC LIMIT ${MAX_CARS_PER_KEY}`,
      { value, sellerId },
    );
  }

  /** The cars that each key finds, from the most reliable key to the least. */
  function* listCandidates({ ad, adId, clientId }: CarKeys) {
    const vinMatches = findBy('vin', ad.vin);
    const hasCompatibleVin = (car: AdRow) =>
      !ad.vin || car.vin === ad.vin || (!car.vin && vinMatches.length === 0);
    yield findBy('id', adId).filter(hasCompatibleVin);
    yield vinMatches;
    yield findBy('stockNumber', ad.stockNumber).filter(
      car => hasCompatibleVin(car) && !isOtherCar(ad, car),
    );
    yield findBy('clientId', clientId).filter(
      car => hasCompatibleVin(car) && !areNamesDifferent(ad.stockNumber, car.stockNumber),
    );
  }

  return {
    /** The unsold ads of a row's car or, if it has none, its sold ads. */
    findMatches(keys: CarKeys) {
      const soldCars: AdRow[] = [];
      for (const cars of listCandidates(keys)) {
        const unsoldCars = cars.filter(car => !isSold(car));
        if (unsoldCars.length > 0) return unsoldCars;
        soldCars.push(...cars);
      }
      return soldCars;
    },

    isStockNumberInUse: (stockNumber?: string | null) =>
      findBy('stockNumber', stockNumber).some(car => !isSold(car)),
  };
}
