import { adsOf, type catalogueEndpoints, type Trim } from '@sikka/contract/catalogue';
import { expandEquipment, toSeatCount, type SpecFilters } from '@sikka/contract/specFilters';
import { group } from 'd3-array';
import type { z } from 'zod';
import type { Context } from '../feature';
import { pageOf } from '../http/paging';
import type { Trims } from './trims';

type SpecQuery = z.output<typeof catalogueEndpoints.bySpecs.query>;

const isAnyOf = <Value>(value: Value | null, chosen: Value[] = []) =>
  chosen.length === 0 || (value !== null && chosen.includes(value));

function isWithin(value: number | null, min: number | undefined, max: number | undefined) {
  if (min === undefined && max === undefined) return true;
  return value !== null && value >= (min ?? 0) && value <= (max ?? Infinity);
}

const passesFilters = (trim: Trim, filters: SpecFilters) =>
  isAnyOf(trim.seats && toSeatCount(trim.seats), filters.seatCounts) &&
  isAnyOf(trim.cylinders, filters.cylinderCounts) &&
  isAnyOf(trim.drive, filters.drives) &&
  isWithin(trim.powerHp, filters.powerFrom, filters.powerTo) &&
  isWithin(trim.accel0to100s ?? trim.accel0to100sEstimate, undefined, filters.accelerationMax) &&
  (filters.equipment ?? []).every(key => expandEquipment(trim.equipment, trim.drive).includes(key));

/** A page of the generations that have a trim with all the specs, in the catalogue's order. */
export function findBySpecs({ catalogue, search }: Context, trims: Trims, query: SpecQuery) {
  const { filters = {} } = query;
  const generations = catalogue
    .makes()
    .flatMap(make => make.models)
    .flatMap(model => model.generations);
  const trimsByGeneration = group(
    trims.listByGenerations(generations).filter(trim => passesFilters(trim, filters)),
    trim => trim.generation.id,
  );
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
