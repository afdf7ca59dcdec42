import type { AdKind } from '@sikka/contract/adFields';
import { limits } from '@sikka/contract/limits';
import { priceSteps } from '@sikka/contract/searchSteps';
import { choicesOf, type Topic } from '@sikka/contract/vocabulary';
import type { TermMatcher } from './commonTerms';
import type { Column, Condition, Filter, ListedAd, Value } from './market';
import { wantedTerms } from './words';

export function isAmong(column: string, values: number[]): Condition {
  const params = [...new Set(values)];
  return { sql: `${column} IN (${params.map(() => '?')})`, params, columns: [column] };
}

function boundOn(column: Column, operator: '<=' | '>=', bound: number): Condition {
  const { name, ceilings = [] } = column;
  const at = (limit: number) => ({
    sql: `${name} ${operator} ?`,
    params: [limit],
    columns: [name],
  });
  // Rollups cannot tell apart the values from `low` to `high`.
  const low = (ceilings.findLast(ceiling => ceiling < bound) ?? -1) + 1;
  const high = ceilings.find(ceiling => ceiling >= bound);
  const isUpper = operator === '<=';
  if (high === undefined || bound === (isUpper ? high : low)) return at(bound);

  const remainder = {
    sql: `${name} >= ? AND ${name} <= ?`,
    params: isUpper ? [low, bound] : [bound, high],
    roughly: isAmong(name, [high]),
  };
  return {
    ...at(bound),
    columns: undefined,
    roughly: at(isUpper ? high : low),
    parts: [at(isUpper ? low - 1 : high + 1), remainder],
  };
}

const bounded = (column: Column, operator: '<=' | '>='): Filter<number> => ({
  column,
  comparison: { operator, operand: bound => bound },
  conditions: bound => [boundOn(column, operator, bound)],
});

export const atLeast = (column: Column) => bounded(column, '>=');
export const atMost = (column: Column) => bounded(column, '<=');

/** Each choice is a bit, so one `&` tests any number of them, and an ad may have several or none. */
export function anyChoice(
  name: string,
  choices: readonly Value[],
  choicesOfAd: (ad: ListedAd) => (Value | null)[],
): Filter<Value[]> {
  const bitsOf = (chosen: (Value | null)[]) =>
    choices.reduce<number>((bits, choice, at) => bits + (chosen.includes(choice) ? 2 ** at : 0), 0);
  return {
    column: {
      name,
      choices,
      of: ad => bitsOf(choicesOfAd(ad)),
      options: {
        of: bits => [...choices.keys()].filter(at => Math.floor(bits / 2 ** at) % 2),
        labels: options => options.flatMap(at => choices[at] ?? []),
      },
    },
    comparison: { operator: '&', operand: bitsOf },
    conditions: chosen => [{ sql: `${name} & ?`, params: [bitsOf(chosen)], columns: [name] }],
  };
}

export const anyOfTopic = (topic: Topic & keyof ListedAd) =>
  anyChoice(topic, choicesOf(topic), ad => [ad[topic]]);

export function sharedFilters(kind: AdKind, hasAnyTerm: TermMatcher) {
  const steps = priceSteps[kind];
  const price: Column = {
    name: 'priceAed',
    of: ad => ad.priceAed ?? 0,
    // A price on a step stays apart, since both "from" and "up to" that step include it.
    ceilings: [...steps.flatMap(step => [step - 1, step]), limits.priceAed.max],
    options: {
      of: priceAed => [steps.findLastIndex(step => step <= priceAed)],
      labels: bands => bands,
    },
  };
  return {
    priceFrom: atLeast(price),
    priceTo: atMost(price),
    sellerTypes: anyOfTopic('sellerType'),
    text: { conditions: (typed: string) => wantedTerms(typed).map(hasAnyTerm) },
  };
}
