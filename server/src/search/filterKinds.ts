import type { AdKind } from '@sikka/contract/adFields';
import { priceSteps } from '@sikka/contract/searchSteps';
import { choicesOf, type Topic } from '@sikka/contract/vocabulary';
import type { Column, Filter, ListedAd } from './market';
import { parseQueryTerms } from './words';

type Value = number | string;

/** Converts a filter's value to its column's unit. */
type ToBound = (given: number) => number;

const createBoundFilter = (
  column: Column,
  operator: '<=' | '>=',
  toBound: ToBound = given => given,
): Filter<number> => ({
  column,
  toConditions: given => [{ column, operator, bound: toBound(given) }],
  comparison: { getValue: column.getValue, operator, toOperand: toBound },
});

export const createMinFilter = (column: Column) => createBoundFilter(column, '>=');
export const createMaxFilter = (column: Column, toBound?: ToBound) =>
  createBoundFilter(column, '<=', toBound);

/** An ad passes if any of its values is chosen. Each value is an option in the counts. */
export const createValueFilter = (
  field: string,
  getValues: (ad: ListedAd) => Value[],
): Filter<Value[]> => ({
  getEntries: ad => getValues(ad).map(value => ({ key: `${field}:${value}`, label: `${value}` })),
  toConditions: chosen => [{ keys: chosen.map(value => `${field}:${value}`) }],
  getOptionPrefixes: () => [`${field}:`],
});

/** `createValueFilter` for a fixed list of `choices`, which an alert can store as a bit mask. */
export function createChoiceFilter(
  field: string,
  choices: readonly Value[],
  getValues: (ad: ListedAd) => Value[],
): Filter<Value[]> {
  const toMask = (values: Value[]) =>
    choices.reduce<number>(
      (mask, choice, bit) => mask + (values.includes(choice) ? 2 ** bit : 0),
      0,
    );
  return {
    ...createValueFilter(field, getValues),
    comparison: {
      getValue: ad => toMask(getValues(ad)),
      operator: '&',
      toOperand: toMask,
      choices,
    },
  };
}

export const createTopicFilter = (topic: Topic & keyof ListedAd) =>
  createChoiceFilter(topic, choicesOf(topic), ad => [ad[topic]].filter(value => value !== null));

const toTermKey = (term: string) => `term:${term}`;

export const createTextFilter = (getTerms: (ad: ListedAd) => string[]): Filter<string> => ({
  getEntries: ad => getTerms(ad).map(term => ({ key: toTermKey(term) })),
  toConditions: text => parseQueryTerms(text).map(terms => ({ keys: terms.map(toTermKey) })),
});

/** The filters and sorts that cars and plates have in common. */
export function describeSharedFields(kind: AdKind) {
  const price: Column = {
    name: 'priceAed',
    getValue: ad => ad.priceAed ?? 0,
    // "From" a step includes `step`, and "up to" it excludes `step + 1`.
    thresholds: priceSteps[kind].flatMap(step => [step, step + 1]),
  };
  const publishedAt: Column = {
    name: 'publishedAt',
    getValue: ad => ad.publishedAt ?? 0,
    thresholds: [],
  };
  return {
    filters: {
      priceFrom: createMinFilter(price),
      priceTo: createMaxFilter(price),
      sellerTypes: createTopicFilter('sellerType'),
    },
    sorts: {
      newest: { column: publishedAt, direction: 'DESC' },
      priceAsc: { column: price, direction: 'ASC' },
      priceDesc: { column: price, direction: 'DESC' },
    } as const,
  };
}
