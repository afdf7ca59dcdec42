import type { Search } from '@sikka/contract/filters';
import type { AdRow } from '../ads/adRow';
import type { Context } from '../feature';
import { ACTIVE_ADS } from './indexWriter';
import { isGiven, listEntries, toConditions, type Condition, type ListedAd } from './market';
import { forEachMarket } from './markets';

function meetsCondition(ad: ListedAd, adKeys: Set<string>, condition: Condition) {
  if ('keys' in condition) return condition.keys.some(key => adKeys.has(key));
  const value = condition.column.getValue(ad);
  return condition.operator === '>=' ? value >= condition.bound : value <= condition.bound;
}

/**
 * Search turned round: which saved searches would show one ad? A table of saved searches keeps a
 * nullable integer column for each of the `sieved` filters, named after it. SQL sifts on those, and
 * `matcherFor` has the last word. Any bound or list of fixed choices can be sieved.
 */
export function createReverseSearch(context: Pick<Context, 'db' | 'catalogue'>, sieved: string[]) {
  const markets = forEachMarket(context, market => market);
  const sieves = sieved.map(name => {
    const { comparison } = markets.car.filters[name] ?? markets.plate.filters[name] ?? {};
    if (!comparison) throw new Error(`The ${name} filter does not fit in a column.`);
    return { name, ...comparison };
  });
  const findListedAd = ({ num }: AdRow) =>
    context.db.get<ListedAd>(`${ACTIVE_ADS} AND num = ?`, num);

  return {
    /** What to store in a saved search's columns. */
    columnsOf: ({ filters }: { filters: Record<string, unknown> }) =>
      Object.fromEntries(
        sieves.map(({ name, toOperand }) => {
          const given = filters[name];
          return [name, isGiven(given) ? toOperand(given) : null];
        }),
      ),

    /** A WHERE clause on those columns, which takes the named parameters of `paramsOf`. */
    sql: sieves
      .map(({ name, operator }) => `(${name} IS NULL OR :${name}Value ${operator} ${name})`)
      .join(' AND '),

    paramsOf(ad: AdRow) {
      const listedAd = findListedAd(ad);
      return Object.fromEntries(
        sieves.map(({ name, getValue }) => [`${name}Value`, listedAd ? getValue(listedAd) : null]),
      );
    },

    /** Tells whether a search shows this ad now. Each distinct filter value is tested only once. */
    matcherFor(ad: AdRow): (search: Search) => boolean {
      const listedAd = findListedAd(ad);
      if (!listedAd) return () => false;
      const market = markets[ad.kind];
      const adKeys = new Set(listEntries(market, listedAd).map(entry => entry.key));
      const verdicts = new Map<string, boolean>();

      const passes = ([name, given]: [string, unknown]) => {
        const key = name + JSON.stringify(given);
        const verdict =
          verdicts.get(key) ??
          toConditions(market, name, given).every(each => meetsCondition(listedAd, adKeys, each));
        verdicts.set(key, verdict);
        return verdict;
      };

      return ({ kind, filters }) => kind === ad.kind && Object.entries(filters).every(passes);
    },
  };
}
