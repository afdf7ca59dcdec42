import type { VinLookup } from '@sikka/contract/vin';
import type { Catalogue } from '../catalogue/catalogue';
import type { Core } from '../core/core';
import { decodeVin } from './decode';
import { findLearnedModel } from './learnedModel';
import { readVinRules } from './makerTables';
import { groupRulesByPrefix, matchRules } from './matchRules';
import { addSharedSpecs } from './sharedSpecs';
import { openVpic } from './vpic';

export type VinDecoder = ReturnType<typeof createVinDecoder>;

export function createVinDecoder({ db }: Pick<Core, 'db'>, catalogue: Catalogue) {
  const vpic = openVpic();
  const rules = groupRulesByPrefix(readVinRules());

  const decodeSpecs = (vin: string) =>
    addSharedSpecs(catalogue, decodeVin(catalogue, vpic, vin, matchRules(rules, vin)));

  function listCandidates(vin: string) {
    const rule = matchRules(rules, vin);
    const listed =
      rule?.modelNames.map(modelName => ({ makeName: rule.makeName, modelName })) ?? [];
    const learned = findLearnedModel(db, vin);
    if (!learned) return listed;
    return [learned, ...listed.filter(candidate => candidate.modelName !== learned.modelName)];
  }

  return {
    decodeVin: decodeSpecs,

    /** The specs, and the models to choose from when the VIN does not determine one. */
    lookUpVin(vin: string): VinLookup {
      const specs = decodeSpecs(vin);
      const candidates = specs.modelName ? [] : listCandidates(vin);
      return candidates.length > 0 ? { ...specs, candidates } : specs;
    },

    closeDatabase: vpic.close,
  };
}
