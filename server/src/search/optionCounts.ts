import { limits } from '@sikka/contract/limits';
import type { Counts } from '@sikka/contract/search';
import { priceSteps } from '@sikka/contract/searchSteps';
import { Bitmap } from './bitmap';
import type { IndexReader } from './indexReader';
import { toConditions, toThresholdKey, type Market } from './market';

const PRICE_FILTER_NAMES = ['priceFrom', 'priceTo'];

/** Counts each filter's options among the ads that pass all the other filters. */
export function countOptions(
  reader: IndexReader,
  market: Market,
  filters: Record<string, unknown>,
): Counts {
  const allAds = reader.findMatches([]).matches;
  const adsByFilter = Object.keys(filters).map(name => ({
    name,
    ads: reader.findMatches(toConditions(market, name, filters)).matches,
  }));
  const intersect = (applied: typeof adsByFilter) =>
    applied.reduce((matches, { ads }) => Bitmap.and(matches, ads), allAds);
  const matches = intersect(adsByFilter);

  function findMatchesWithout(filterNames: string[]) {
    const applied = adsByFilter.filter(({ name }) => !filterNames.includes(name));
    return applied.length === adsByFilter.length ? matches : intersect(applied);
  }

  function countPriceBands(candidates: Bitmap) {
    const steps = priceSteps[market.kind];
    const countsFromStep = steps.map(step =>
      reader.countByKey(toThresholdKey(market.sorts.priceAsc.column, step), candidates),
    );
    return steps.map((from, index) => ({
      from,
      to: steps[index + 1] ?? limits.priceAed.max,
      count: (countsFromStep[index] ?? 0) - (countsFromStep[index + 1] ?? 0),
    }));
  }

  const options: Counts['options'] = {};
  for (const [name, filter] of Object.entries(market.filters)) {
    const prefixes = filter.getOptionPrefixes?.(filters) ?? [];
    if (prefixes.length === 0) continue;
    const candidates = filter.requiresAllValues ? matches : findMatchesWithout([name]);
    options[name] = reader.countByLabel(prefixes, candidates);
  }
  const prices = countPriceBands(findMatchesWithout(PRICE_FILTER_NAMES));
  return { total: matches.size, options, prices };
}
