import { z } from 'zod';
import { carCard, plateCard } from './ads';
import { endpoint, jsonParam, listOf, pageQuery } from './endpoint';
import { carFilters, plateFilters } from './filters';

export const sorts = {
  car: ['newest', 'priceAsc', 'priceDesc', 'mileageAsc', 'yearDesc'],
  plate: ['newest', 'priceAsc', 'priceDesc', 'digitsAsc'],
} as const;
export type Sort = (typeof sorts)[keyof typeof sorts][number];

const counts = z
  .object({
    total: z.int(),
    /** By filter, then by value: how many ads that value would show beside the other filters. */
    options: z.record(z.string(), z.record(z.string(), z.int())),
    /** Ads in each price band, whatever the price filter says. */
    prices: z.array(z.object({ from: z.int(), to: z.int(), count: z.int() })),
  })
  .meta({ id: 'Counts' });
export type Counts = z.output<typeof counts>;

// The cost of a numbered page grows with its depth. A cursor has no such limit.
const MAX_PAGE = 500;
const paging = { ...pageQuery.shape, page: pageQuery.shape.page.unwrap().max(MAX_PAGE).optional() };

const byCarFilters = z.object({ filters: jsonParam(carFilters).optional() });
const byPlateFilters = z.object({ filters: jsonParam(plateFilters).optional() });

export const searchEndpoints = {
  cars: endpoint({
    method: 'GET',
    path: '/cars',
    summary: 'Search the active car ads',
    access: 'public',
    query: byCarFilters.extend({ ...paging, sort: z.enum(sorts.car).default('newest') }),
    reply: listOf(carCard),
  }),
  carCounts: endpoint({
    method: 'GET',
    path: '/cars/counts',
    summary: 'How many cars match, in all and for each option',
    access: 'public',
    query: byCarFilters,
    reply: counts,
  }),
  generationCounts: endpoint({
    method: 'GET',
    path: '/cars/counts/generations',
    summary: 'How many cars match in each of the generations that the filters name',
    access: 'public',
    query: byCarFilters,
    reply: z.record(z.string(), z.int()),
  }),
  plates: endpoint({
    method: 'GET',
    path: '/plates',
    summary: 'Search the active plate ads',
    access: 'public',
    query: byPlateFilters.extend({
      ...paging,
      sort: z.enum(sorts.plate).default('newest'),
    }),
    reply: listOf(plateCard),
  }),
  plateCounts: endpoint({
    method: 'GET',
    path: '/plates/counts',
    summary: 'How many plates match, in all and for each option',
    access: 'public',
    query: byPlateFilters,
    reply: counts,
  }),
};
