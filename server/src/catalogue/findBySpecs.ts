import { adsOf, type catalogueEndpoints, type Trim } from '@sikka/contract/catalogue';
import type { Equipment } from '@sikka/contract/equipment';
import { expandEquipment, MAX_SEAT_COUNT, type SpecFilters } from '@sikka/contract/specFilters';
import { group } from 'd3-array';
import type { z } from 'zod';
import type { Db } from '../core/db';
import type { Context } from '../feature';
import { pageOf } from '../http/paging';
import { estimateAcceleration } from './estimateAcceleration';

type SpecQuery = z.output<typeof catalogueEndpoints.bySpecs.query>;

type Candidate = Pick<
  Trim,
  'name' | 'drive' | 'fuel' | 'powerHp' | 'kerbWeightKg' | 'accel0to100s'
> & {
  generationId: string;
  equipment: string | null;
};

const isAnyOf = (value: string, list: string) =>
  `(${list} = '[]' OR ${value} IN (SELECT value FROM json_each(${list})))`;

const SELECT_CANDIDATES = `
  SELECT generationId, name, drive, fuel, powerHp, kerbWeightKg, accel0to100s, equipment FROM trims
  WHERE ${isAnyOf(`min(seats, ${MAX_SEAT_COUNT})`, ':seatCounts')}
    AND ${isAnyOf('cylinders', ':cylinderCounts')} AND ${isAnyOf('drive', ':drives')}
    AND (:powerFrom IS NULL OR powerHp >= :powerFrom) AND (:powerTo IS NULL OR powerHp <= :powerTo)
  ORDER BY num`;

/** SQL applies the filters on stored specs. The 0-100 time and the equipment are partly derived. */
function findTrims(db: Db, filters: SpecFilters) {
  const { accelerationMax = Infinity, equipment = [] } = filters;
  const candidates = db.all<Candidate>(SELECT_CANDIDATES, {
    seatCounts: JSON.stringify(filters.seatCounts ?? []),
    cylinderCounts: JSON.stringify(filters.cylinderCounts ?? []),
    drives: JSON.stringify(filters.drives ?? []),
    powerFrom: filters.powerFrom ?? null,
    powerTo: filters.powerTo ?? null,
  });
  const listEquipment = (trim: Candidate) =>
    expandEquipment((trim.equipment?.split('|') ?? []) as Equipment[], trim.drive);
  return candidates
    .filter(
      trim => (trim.accel0to100s ?? estimateAcceleration(trim) ?? Infinity) <= accelerationMax,
    )
    .filter(trim => equipment.every(key => listEquipment(trim).includes(key)));
}

/** A page of the generations that have a trim with all the specs, in the catalogue's order. */
export function findBySpecs({ db, catalogue, search }: Context, query: SpecQuery) {
  const { filters = {} } = query;
  const generations = catalogue
    .makes()
    .flatMap(make => make.models)
    .flatMap(model => model.generations);
  const trimsByGeneration = group(findTrims(db, filters), trim => trim.generationId);
  const matches = generations.flatMap((generation, index) => {
    const trimNames = trimsByGeneration.get(generation.id)?.map(trim => trim.name);
    return trimNames ? [{ key: -index, item: { ...generation, trimNames } }] : [];
  });

  return pageOf(query, {
    total: matches.length,
    rows: ({ after, offset, limit }) =>
      matches.filter(match => match.key < after).slice(offset, offset + limit),
    keyOf: match => match.key,
    present(rows) {
      const counts = search.countSubsets(
        { kind: 'car', filters },
        rows.map(row => adsOf(row.item)),
      );
      return rows.map((row, index) => ({ ...row.item, onSaleCount: counts[index] ?? 0 }));
    },
  });
}
