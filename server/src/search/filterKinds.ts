import type { AdKind } from '@sikka/contract/adFields';
import { priceSteps } from '@sikka/contract/searchSteps';
import { choicesOf, type Topic } from '@sikka/contract/vocabulary';
import type { TradeTerm } from '../language/tradeTerms';
import type { Column, Filter, ListedAd } from './market';
import { extractTerms, findStatedTerms, TERMS_VERSION } from './statedTerms';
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

export const toTermKey = (term: string) => `term:${term}`;

const toTradeTermKey = ({ topic, key }: TradeTerm) => `${topic}:${key}`;

export const listStatedTerms = ({ trimName, description }: ListedAd) =>
  findStatedTerms([trimName, description].join('\n'));

/** Equipment among the keywords is looked up under the keys of the `equipment` filter. */
export const createTextFilter = (getTerms: (ad: ListedAd) => string[]): Filter<string> => ({
  version: TERMS_VERSION,
  getEntries(ad) {
    const phrases = listStatedTerms(ad).filter(term => term.topic === 'phrase');
    return [...getTerms(ad).map(toTermKey), ...phrases.map(toTradeTermKey)].map(key => ({ key }));
  },
  toConditions(text) {
    const { terms, rest } = extractTerms(text);
    return [
      ...terms.map(term => ({ keys: [toTradeTermKey(term)] })),
      ...parseQueryTerms(rest).map(forms => ({ keys: forms.map(toTermKey) })),
    ];
  },
});

const sellerFilter: Filter<string> = {
  getEntries: ad => [{ key: `seller:${ad.sellerId}` }],
  toConditions: sellerId => [{ keys: [`seller:${sellerId}`] }],
};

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
      licences: createTopicFilter('licence'),
      sellerId: sellerFilter,
    },
    sorts: {
      newest: { column: publishedAt, direction: 'DESC' },
      priceAsc: { column: price, direction: 'ASC' },
      priceDesc: { column: price, direction: 'DESC' },
    } as const,
  };
}
