import type { CarFilters } from '@sikka/contract/filters';
import { latestModelYear, limits } from '@sikka/contract/limits';
import { mileageSteps } from '@sikka/contract/searchSteps';
import { foldName } from '@sikka/contract/text';
import type { Context } from '../feature';
import { createTermMatcher } from './commonTerms';
import { anyOfTopic, atLeast, atMost, isAmong, sharedFilters } from './filterKinds';
import type { Column, Condition, Market } from './market';
import { createNames } from './names';
import { termsOf } from './words';

const year: Column = { name: 'year', of: ad => ad.year ?? 0 };
const mileage: Column = {
  name: 'mileageKm',
  of: ad => ad.mileageKm ?? 0,
  ceilings: [...mileageSteps, limits.mileageKm.max],
};

// Columns with few values, which together narrow about as much as a make does.
const BODY_AND_CITY = ['bodyType', 'city'];
const SELLER_AND_SPECS = ['sellerType', 'transmission', 'fuel', 'regionalSpecs'];
const HISTORY = ['warranty', 'serviceHistory', 'accidentHistory'];
const AMOUNTS = ['year', 'mileageKm', 'priceAed'];

export function carMarket(context: Pick<Context, 'db' | 'catalogue'>): Market<CarFilters> {
  const { db, catalogue } = context;
  const names = createNames(context);

  function inGenerations(ids: string[]): Condition[] {
    const spans = ids
      .flatMap(id => catalogue.findGeneration(id) ?? [])
      .map(({ makeName, modelName, yearFrom, yearTo }) => ({
        model: names.findModel(makeName, modelName),
        years: [yearFrom, yearTo ?? latestModelYear()],
      }));
    const models = spans.map(span => span.model);
    return [
      isAmong('model', models),
      {
        columns: ['model', 'year'],
        sql: `(${spans.map(() => 'model = ? AND year BETWEEN ? AND ?').join(' OR ') || 'FALSE'})`,
        params: spans.flatMap(({ model, years }) => [model, ...years]),
      },
    ];
  }

  return {
    kind: 'car',

    filters: {
      ...sharedFilters('car', createTermMatcher(db, 'car')),
      yearFrom: atLeast(year),
      yearTo: atMost(year),
      mileageMax: atMost(mileage),
      makes: {
        column: { name: 'make', of: names.makeOf, options: names.options },
        conditions: makes => [isAmong('make', makes.flatMap(names.findMakes))],
      },
      models: {
        column: { name: 'model', of: names.modelOf, options: names.options },
        conditions: models => [isAmong('model', models.flatMap(names.findModels))],
      },
      generations: { conditions: inGenerations },
      bodyTypes: anyOfTopic('bodyType'),
      cities: anyOfTopic('city'),
      regionalSpecs: anyOfTopic('regionalSpecs'),
      fuels: anyOfTopic('fuel'),
      transmissions: anyOfTopic('transmission'),
      colors: anyOfTopic('color'),
      accidentHistories: anyOfTopic('accidentHistory'),
      serviceHistories: anyOfTopic('serviceHistory'),
      warranties: anyOfTopic('warranty'),
    },

    indexes: [
      ['model', 'year', 'priceAed'],
      ['make', 'priceAed'],
      ['make', 'year', 'priceAed'],
      [...BODY_AND_CITY, 'year', 'priceAed'],
      [...SELLER_AND_SPECS, 'priceAed'],
      [...HISTORY, 'color', 'priceAed'],
    ],
    tallyRollups: [
      ['priceAed'],
      ['make', 'priceAed'],
      ['year', 'mileageKm'],
      AMOUNTS,
      [...BODY_AND_CITY, 'priceAed'],
      [...SELLER_AND_SPECS, 'year'],
      [...SELLER_AND_SPECS, 'priceAed'],
      [...BODY_AND_CITY, ...SELLER_AND_SPECS],
      [...HISTORY, 'color'],
    ],
    countRollups: [
      ['make', ...AMOUNTS],
      ['regionalSpecs', 'bodyType', ...AMOUNTS],
      ['fuel', 'transmission', 'sellerType', ...AMOUNTS],
      ['make', ...BODY_AND_CITY, 'year'],
      ['make', ...SELLER_AND_SPECS, 'year', 'priceAed'],
      ['make', ...HISTORY, 'year'],
      [...HISTORY, 'fuel', 'year', 'priceAed'],
      ['bodyType', ...HISTORY, ...SELLER_AND_SPECS],
    ],

    terms(ad) {
      const [make, model, trim] = [ad.makeName ?? '', ad.modelName ?? '', ad.trimName ?? ''];
      const inArabic = [catalogue.findMake(make), catalogue.findModel(make, model)];
      const titles = [make, model, `${model} ${trim}`, ...inArabic.flatMap(e => e?.nameAr ?? [])];
      // Run together too, as in "landcruiser" and "lx570".
      return [...titles.map(foldName), ...termsOf([...titles, ad.description].join(' '))];
    },
  };
}
