import type { CarFilters } from '@sikka/contract/filters';
import { findMaxPrice } from '@sikka/contract/loan';
import { mileageSteps } from '@sikka/contract/searchSteps';
import { foldName } from '@sikka/contract/text';
import { range } from 'd3-array';
import type { Catalogue } from '../catalogue/catalogue';
import { describeNameFilters } from './carNames';
import { specFilters } from './carSpecs';
import {
  createTextFilter,
  createTopicFilter,
  createMinFilter,
  createMaxFilter,
  describeSharedFields,
} from './filterKinds';
import type { Column, ListedAd, Market } from './market';
import { termsOf } from './words';

const year: Column = {
  name: 'year',
  getValue: ad => ad.year ?? 0,
  // Few cars are older, and a year that no ad has reached costs nothing.
  thresholds: range(2005, 2050),
};

const mileage: Column = {
  name: 'mileageKm',
  getValue: ad => ad.mileageKm ?? 0,
  thresholds: mileageSteps.map(step => step + 1),
};

export function describeCarMarket(catalogue: Catalogue): Market<CarFilters> {
  const shared = describeSharedFields('car');

  function getTerms(ad: ListedAd) {
    const [make, model, trim] = [ad.makeName ?? '', ad.modelName ?? '', ad.trimName ?? ''];
    const inArabic = [catalogue.findMake(make), catalogue.findModel(make, model)];
    const titles = [
      make,
      model,
      `${model} ${trim}`,
      ad.variantName ?? '',
      ...inArabic.flatMap(e => e?.nameAr ?? []),
    ];
    // Run together too, as in "landcruiser" and "lx570".
    return [...titles.map(foldName), ...termsOf([...titles, ad.description].join(' '))];
  }

  return {
    kind: 'car',

    filters: {
      ...shared.filters,
      ...describeNameFilters(catalogue),
      text: createTextFilter(getTerms),
      yearFrom: createMinFilter(year),
      yearTo: createMaxFilter(year),
      mileageMax: createMaxFilter(mileage),
      bodyTypes: createTopicFilter('bodyType'),
      cities: createTopicFilter('city'),
      regionalSpecs: createTopicFilter('regionalSpecs'),
      fuels: createTopicFilter('fuel'),
      transmissions: createTopicFilter('transmission'),
      colors: createTopicFilter('color'),
      accidentHistories: createTopicFilter('accidentHistory'),
      serviceHistories: createTopicFilter('serviceHistory'),
      warranties: createTopicFilter('warranty'),
      ...specFilters,
      monthlyMax: createMaxFilter(shared.sorts.priceAsc.column, findMaxPrice),
      priceRatings: createTopicFilter('priceRating'),
    },

    sorts: {
      ...shared.sorts,
      mileageAsc: { column: mileage, direction: 'ASC' },
      yearDesc: { column: year, direction: 'DESC' },
    },
  };
}
