import { choicesOf, type Topic } from '@sikka/contract/vocabulary';
import type { Column, Filter, ListedAd, Test, Value } from './market';
import { queriesFor } from './words';

const compared = <Given>(
  column: Column,
  operator: string,
  operand: (given: Given) => number,
): Filter<Given> => ({
  column,
  comparison: { operator, operand },
  conditions: given => [
    { columns: [column.name], sql: `${column.name} ${operator} ?`, params: [operand(given)] },
  ],
});

export const amount = (name: 'priceAed' | 'year' | 'mileageKm'): Column => ({
  name,
  of: ad => ad[name] ?? 0,
});

export const atLeast = (column: Column) => compared(column, '>=', (bound: number) => bound);
export const atMost = (column: Column) => compared(column, '<=', (bound: number) => bound);

/** Each choice is a bit, so one `&` tests any number of them, and an ad may have several or none. */
export function anyChoice(
  name: string,
  choices: readonly Value[],
  choicesOfAd: (ad: ListedAd) => (Value | null)[],
) {
  const bitsOf = (chosen: (Value | null)[]) =>
    choices.reduce<number>((bits, choice, at) => bits + (chosen.includes(choice) ? 2 ** at : 0), 0);
  const optionsOf = (bits: number) => choices.filter((_, at) => Math.floor(bits / 2 ** at) % 2);
  return compared({ name, choices, optionsOf, of: ad => bitsOf(choicesOfAd(ad)) }, '&', bitsOf);
}

export const anyOfTopic = (topic: Topic & keyof ListedAd) =>
  anyChoice(topic, choicesOf(topic), ad => [ad[topic]]);

export const isAmong = (column: string, values: number[]): Test => ({
  columns: [column],
  sql: `${column} IN (${values.map(() => '?').join()})`,
  params: values,
});

const price = amount('priceAed');

export const sharedFilters = {
  priceFrom: atLeast(price),
  priceTo: atMost(price),
  sellerTypes: anyOfTopic('sellerType'),
  text: { conditions: (typed: string) => queriesFor(typed).map(match => ({ match })) },
};
