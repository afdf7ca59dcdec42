import type { CarFilters } from '@sikka/contract/filters';
import { latestModelYear } from '@sikka/contract/limits';
import { sorts } from '@sikka/contract/search';
import { foldName } from '@sikka/contract/text';
import type { Context } from '../feature';
import { amount, anyOfTopic, atLeast, atMost, isAmong, sharedFilters } from './filterKinds';
import type { Market, Test } from './market';
import { createNames } from './names';
import { termsOf } from './words';

const year = amount('year');

export function carMarket(context: Pick<Context, 'db' | 'catalogue'>): Market<CarFilters> {
  const { catalogue } = context;
  const names = createNames(context);

  function inGenerations(ids: string[]): Test[] {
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
    sorts: sorts.car,

    filters: {
      ...sharedFilters,
      yearFrom: atLeast(year),
      yearTo: atMost(year),
      mileageMax: atMost(amount('mileageKm')),
      makes: {
        column: { name: 'make', of: names.makeOf, optionsOf: names.spell },
        conditions: makes => [isAmong('make', makes.map(names.findMake))],
      },
      models: {
        column: { name: 'model', of: names.modelOf, optionsOf: names.spell },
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

    terms(ad) {
      const [make, model, trim] = [ad.makeName ?? '', ad.modelName ?? '', ad.trimName ?? ''];
      const inArabic = [catalogue.findMake(make), catalogue.findModel(make, model)];
      const titles = [make, model, `${model} ${trim}`, ...inArabic.flatMap(e => e?.nameAr ?? [])];
      // Run together too, as in "landcruiser" and "lx570".
      return [...titles.map(foldName), ...termsOf([...titles, ad.description].join(' '))];
    },
  };
}
