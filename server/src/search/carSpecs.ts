import { accelerationSteps, powerSteps } from '@sikka/contract/searchSteps';
import { expandEquipment, toSeatCount, type SpecFilters } from '@sikka/contract/specFilters';
import {
  createMinFilter,
  createTopicFilter,
  createValueFilter,
  listStatedTerms,
} from './filterKinds';
import type { Column, Filter, ListedAd, Market } from './market';
import { TERMS_VERSION } from './statedTerms';

type EquipmentList = NonNullable<SpecFilters['equipment']>;

/** The column value of an ad that lacks the spec. */
const UNKNOWN = 0;

const toCentiseconds = (seconds: number) => Math.round(seconds * 100);

const power: Column = {
  name: 'powerHp',
  getValue: ad => ad.powerHp ?? UNKNOWN,
  thresholds: [UNKNOWN + 1, ...powerSteps],
};

const acceleration: Column = {
  name: 'accelerationCentiseconds',
  getValue: ad => toCentiseconds(ad.accel0to100s ?? UNKNOWN),
  thresholds: [UNKNOWN, ...accelerationSteps.map(toCentiseconds)].map(step => step + 1),
};

/** An upper bound that an ad with an `UNKNOWN` value does not pass. */
const createKnownMaxFilter = (column: Column, toBound = (max: number) => max): Filter<number> => ({
  column,
  toConditions: max => [
    { column, operator: '>=', bound: UNKNOWN + 1 },
    { column, operator: '<=', bound: toBound(max) },
  ],
  comparison: {
    getValue: ad => column.getValue(ad) || Number.MAX_SAFE_INTEGER,
    operator: '<=',
    toOperand: toBound,
  },
});

/** Many sellers list equipment only in the description. */
function listEquipment(ad: ListedAd) {
  const described = listStatedTerms(ad).flatMap(term =>
    term.topic === 'equipment' ? term.key : [],
  );
  return expandEquipment([...(JSON.parse(ad.equipment) as EquipmentList), ...described], ad.drive);
}

const equipment: Filter<EquipmentList> = {
  ...createValueFilter('equipment', listEquipment),
  version: TERMS_VERSION,
  toConditions: keys => keys.map(key => ({ keys: [`equipment:${key}`] })),
  requiresAllValues: true,
};

export const specFilters: Market<SpecFilters>['filters'] = {
  seatCounts: createValueFilter('seats', ad => (ad.seats ? [toSeatCount(ad.seats)] : [])),
  cylinderCounts: createValueFilter('cylinders', ad => (ad.cylinders ? [ad.cylinders] : [])),
  drives: createTopicFilter('drive'),
  powerFrom: createMinFilter(power),
  powerTo: createKnownMaxFilter(power),
  accelerationMax: createKnownMaxFilter(acceleration, toCentiseconds),
  equipment,
};
