import type { Search } from '@sikka/contract/filters';
import { foldName } from '@sikka/contract/text';
import type { AdRow } from '../ads/adRow';
import type { Context } from '../feature';
import { allOf, conditionsOf, isGiven, type Condition } from './market';
import { forEachMarket } from './markets';

/** The filters' entries, with one for each word of `text`, since many searches share a word. */
function splitFilters({ text, ...otherFilters }: Search['filters']) {
  const wordEntries = text?.split(' ').map((word): [string, unknown] => ['text', word]) ?? [];
  return [...Object.entries(otherFilters), ...wordEntries];
}

/**
 * Search turned round: which saved searches would show one ad? A table of saved searches keeps a
 * nullable integer column for each of the `sieved` filters, named after it. SQL sifts on those, and
 * `matcherFor` has the last word. Any bound or list of fixed choices can be sieved.
 */
export function createReverseSearch(context: Pick<Context, 'db' | 'catalogue'>, sieved: string[]) {
  const { db, catalogue } = context;
  const markets = forEachMarket(context, market => market);
  const sieves = sieved.map(name => {
    const { column, comparison } = markets.car.filters[name] ?? markets.plate.filters[name] ?? {};
    if (!column || !comparison) throw new Error(`The ${name} filter does not fit in a column.`);
    return { name, column: column.name, ...comparison };
  });

  function holds({ kind, num }: AdRow, conditions: Condition[]) {
    const { sql, params } = allOf(conditions);
    return db.number(`SELECT 1 FROM search_${kind} WHERE num = ? AND ${sql}`, num, params) === 1;
  }

  return {
    /** The same for every spelling of a make, in a filter or on an ad. */
    makeKey: (name: string) => foldName(catalogue.findMake(name)?.name ?? name),

    /** What to store in a saved search's columns. */
    columnsOf: ({ filters }: { filters: Record<string, unknown> }) =>
      Object.fromEntries(
        sieves.map(({ name, operand }) => {
          const given = filters[name];
          return [name, isGiven(given) ? operand(given) : null];
        }),
      ),

    /** A WHERE clause on those columns, which takes the named parameters of `paramsOf`. */
    sql: sieves
      .map(({ name, column, operator }) => `(${name} IS NULL OR :${column} ${operator} ${name})`)
      .join(' AND '),

    paramsOf: ({ kind, num }: AdRow) => ({
      ...Object.fromEntries(sieves.map(({ column }) => [column, null])),
      ...db.get<Record<string, number>>(`SELECT * FROM search_${kind} WHERE num = ?`, num),
    }),

    /** Tells whether a search shows this ad now. Each distinct filter value is tested only once. */
    matcherFor(ad: AdRow) {
      const isListed = holds(ad, []);
      const verdicts = new Map<string, boolean>();

      function passes([name, given]: [string, unknown]) {
        const key = name + JSON.stringify(given);
        const verdict =
          verdicts.get(key) ?? holds(ad, conditionsOf(markets[ad.kind], { [name]: given }));
        verdicts.set(key, verdict);
        return verdict;
      }

      return ({ kind, filters }: Search) =>
        isListed && kind === ad.kind && splitFilters(filters).every(passes);
    },
  };
}
