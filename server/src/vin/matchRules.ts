import { rollup } from 'd3-array';
import type { VinRule } from './makerTables';
import { possibleYears } from './structure';

export type RuleMatch = VinRule & { year?: number };

type RulesByPrefix = Map<string, VinRule[]>;

export function groupRulesByPrefix(rules: VinRule[]): RulesByPrefix {
  const entries = rules.flatMap(rule => rule.prefixes.map(prefix => ({ prefix, rule })));
  return rollup(
    entries,
    group => group.map(entry => entry.rule),
    entry => entry.prefix,
  );
}

/** The first matching rule that names a model, or else the first that names only a make. */
export function matchRules(rules: RulesByPrefix, vin: string): RuleMatch | undefined {
  const patternMatches = rules.get(vin.slice(0, 3))?.filter(rule => rule.pattern.test(vin)) ?? [];
  const years = patternMatches.every(rule => rule.encodesYear) ? possibleYears(vin) : [];
  const matches = patternMatches
    .map(rule => ({
      year: years.find(year => year >= rule.yearFrom && year <= rule.yearTo),
      ...rule,
    }))
    .filter(match => match.year !== undefined || years.length === 0);
  return matches.find(match => match.modelNames.length > 0) ?? matches[0];
}
