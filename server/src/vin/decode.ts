import type { VinSpecs } from '@sikka/contract/vin';
import type { Catalogue } from '../catalogue/catalogue';
import { matchVpic } from './match';
import type { RuleMatch } from './matchRules';
import { makeByPrefix, yearByPrefix } from './prefix';
import { specsFrom } from './specs';
import { agreed, type Vpic } from './vpic';
import { resolveVpicNames } from './vpicNames';

function decodeWithVpic(catalogue: Catalogue, vpic: Vpic, vin: string): VinSpecs | undefined {
  const match = matchVpic(vpic, vin);
  if (!match) return undefined;
  const names = resolveVpicNames(catalogue, match.facts);
  const model = catalogue.findModel(names.makeName ?? '', names.modelName ?? '');
  return { ...names, year: match.year, ...specsFrom(match.facts, model) };
}

/** Whether vPIC's result stands. It does not where the code has another meaning in the Gulf. */
function isVpicAccepted(rule: RuleMatch, { makeName, modelName }: VinSpecs) {
  if (!modelName) return false;
  if (rule.isFallback) return true;
  if (makeName !== rule.makeName) return false;
  return rule.modelNames.length === 0 || rule.modelNames.includes(modelName);
}

/** Combines vPIC with `rule`, the match in the makers' tables. Any field may be missing. */
export function decodeVin(
  catalogue: Catalogue,
  vpic: Vpic,
  vin: string,
  rule?: RuleMatch,
): VinSpecs {
  const vpicSpecs = decodeWithVpic(catalogue, vpic, vin);
  if (!rule) {
    return vpicSpecs ?? { makeName: makeByPrefix(catalogue, vpic, vin), year: yearByPrefix(vin) };
  }
  if (vpicSpecs && isVpicAccepted(rule, vpicSpecs)) {
    return { ...vpicSpecs, trimName: rule.trimName ?? vpicSpecs.trimName };
  }
  const { makeName, modelNames, trimName, year } = rule;
  return { makeName, modelName: agreed(modelNames), trimName, year };
}
