import type { VinRule } from './makerTables';
import { possibleYears } from './structure';

export type RuleMatch = VinRule & { year?: number };

/** The first matching rule that names a model, or else the first that names only a make. */
export function matchRules(rules: VinRule[], vin: string): RuleMatch | undefined {
  const prefix = vin.slice(0, 3);
  const patternMatches = rules.filter(
    rule => rule.prefixes.includes(prefix) && rule.pattern.test(vin),
  );
  const years = patternMatches.every(rule => rule.encodesYear) ? possibleYears(vin) : [];
  const matches = patternMatches
    .map(rule => ({
      ...rule,
      year: years.find(year => year >= rule.yearFrom && year <= rule.yearTo),
    }))
    .filter(match => match.year !== undefined || years.length === 0);
  return matches.find(match => match.modelNames.length > 0) ?? matches[0];
}
