import { limits } from '@sikka/contract/limits';
import type { Counts } from '@sikka/contract/search';
import { priceSteps } from '@sikka/contract/searchSteps';
import type { Counter } from './counting';
import { conditionsOf, isGiven, type Market } from './market';
import { numberOptions } from './optionNumbers';

/** Counts every option beside the other filters: a column's own filters are lifted for it. */
export function createOptionCounts(market: Market) {
  const numbers = numberOptions(market);
  const filters = Object.entries(market.filters).map(([name, { column }]) => ({
    name,
    counted: column?.options && column.name,
  }));

  return (counter: Counter, given: Record<string, unknown>): Counts => {
    const inUse = filters
      .filter(({ name }) => isGiven(given[name]))
      .map(({ name, counted }) => ({
        counted,
        conditions: conditionsOf(market, { [name]: given[name] }),
      }));
    const sumOptions = (applied: typeof inUse) =>
      counter.sumOptions(applied.flatMap(filter => filter.conditions));
    const ofMatches = sumOptions(inUse);

    function countColumn(column: string) {
      const otherFilters = inUse.filter(filter => filter.counted !== column);
      const isFiltered = otherFilters.length < inUse.length;
      return numbers.read(isFiltered ? sumOptions(otherFilters) : ofMatches, column);
    }

    const options: Counts['options'] = {};
    for (const { name, counted } of filters) {
      // There are too many models to send before a make is chosen.
      if (name === 'models' && !isGiven(given.makes)) continue;
      if (counted && counted !== 'priceAed') options[name] = countColumn(counted);
    }
    const bands = countColumn('priceAed');
    const prices = priceSteps[market.kind].map((from, band, steps) => ({
      from,
      to: steps[band + 1] ?? limits.priceAed.max,
      count: bands[band] ?? 0,
    }));
    const matchesByBand = Object.values(numbers.read(ofMatches, 'priceAed'));
    return { total: matchesByBand.reduce((sum, ads) => sum + ads, 0), options, prices };
  };
}
