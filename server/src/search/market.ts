import type { AdKind } from '@sikka/contract/adFields';
import type { Sort } from '@sikka/contract/search';
import type { Choice } from '@sikka/contract/vocabulary';
import type { AdRow } from '../ads/adRow';

export type Value = number | string;

export type ListedAd = AdRow & { sellerType: Choice<'sellerType'> };

/** A column of the narrow table, which has one row for each active ad. */
export interface Column {
  name: string;
  of(ad: ListedAd): number;
  /** For a column of bits, the choice that each bit stands for. */
  choices?: readonly Value[];
  /** The options that a stored number stands for. A column that has this is counted by option. */
  optionsOf?(stored: number): Value[];
}

/** A test on columns of the narrow table. */
export interface Test {
  /** An index on the first one can find the rows that pass. */
  columns: string[];
  sql: string;
  params: Value[];
}

/** A test, or an FTS5 query on an ad's terms. */
export type Condition = Test | { match: string };

export interface Filter<Given> {
  column?: Column;
  conditions(given: Given): Condition[];
  /** Present where the whole filter is `column operator operand`. */
  comparison?: { operator: string; operand(given: Given): number };
}

export interface Order {
  column: string;
  direction: 'ASC' | 'DESC';
}

/** All that search knows about one kind of ad. Tables, queries and counts follow from it. */
export interface Market<Filters = Record<string, unknown>> {
  kind: AdKind;
  filters: { [Name in keyof Filters]-?: Filter<NonNullable<Filters[Name]>> };
  terms(ad: AdRow): string[];
  sorts: readonly Sort[];
}

export const orders: Record<Sort, Order> = {
  newest: { column: 'publishedAt', direction: 'DESC' },
  priceAsc: { column: 'priceAed', direction: 'ASC' },
  priceDesc: { column: 'priceAed', direction: 'DESC' },
  mileageAsc: { column: 'mileageKm', direction: 'ASC' },
  yearDesc: { column: 'year', direction: 'DESC' },
  digitsAsc: { column: 'digitCount', direction: 'ASC' },
};

const publishedAt: Column = { name: 'publishedAt', of: ad => ad.publishedAt ?? 0 };

export const columnsOf = ({ filters }: Market) => [
  ...new Set(Object.values(filters).flatMap(filter => filter.column ?? [])),
  publishedAt,
];

/** An empty list is no filter. */
export const isGiven = (value: unknown): value is {} =>
  Array.isArray(value) ? value.length > 0 : value !== undefined;

export const conditionsOf = ({ filters }: Market, given: Record<string, unknown>) =>
  Object.entries(filters).flatMap(([name, filter]) => {
    const value = given[name];
    return isGiven(value) ? filter.conditions(value) : [];
  });
