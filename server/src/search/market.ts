import type { AdKind } from '@sikka/contract/adFields';
import type { Choice } from '@sikka/contract/vocabulary';
import type { AdRow } from '../ads/adRow';

export type Value = number | string;

export type ListedAd = AdRow & { sellerType: Choice<'sellerType'> };

/** A column of the narrow table, which has one row of numbers for each active ad. */
export interface Column {
  name: string;
  of(ad: ListedAd): number;
  /** For a column of bits, the choice that each bit stands for. */
  choices?: readonly Value[];
  /** Rollups round the value up to the next of these. */
  ceilings?: number[];
  /** Present where ads are counted by option. Options are numbered, with small numbers. */
  options?: { of(stored: number): number[]; labels(options: number[]): Value[] };
}

export interface Sql {
  sql: string;
  params: (Value | bigint)[];
}

/** One part of a WHERE clause on the narrow table. */
export interface Condition extends Sql {
  /** A rollup with these columns can test it too. Absent where only an ad's own row can. */
  columns?: string[];
  /** For a bound that rounding would blur: a looser one that it does not, to estimate by. */
  roughly?: Condition;
  /** The same bound cut at the nearest step, so that a rollup can count all but a remainder. */
  parts?: Condition[];
  /** The text index finds the same ads: those with any of these terms. */
  terms?: string[];
  /** Whether testing a row also reads the ad's terms from another table. */
  needsLookup?: boolean;
}

export interface Filter<Given> {
  column?: Column;
  conditions(given: Given): Condition[];
  /** Present where the whole filter is `column operator operand`. */
  comparison?: { operator: string; operand(given: Given): number };
}

/** All that search knows about one kind of ad. Tables, queries and counts follow from it. */
export interface Market<Filters = Record<string, unknown>> {
  kind: AdKind;
  filters: { [Name in keyof Filters]-?: Filter<NonNullable<Filters[Name]>> };
  /** What the text index finds an ad by. */
  terms(ad: AdRow): string[];
  /** The leading columns of each covering index, besides those that the sorts get. */
  indexes: string[][];
  /** The GROUP BY columns of each rollup that serves totals and option counts. */
  tallyRollups: string[][];
  /** The same for rollups that serve totals only. Their rows are small, so their keys can be long. */
  countRollups: string[][];
}

const publishedAt: Column = { name: 'publishedAt', of: ad => ad.publishedAt ?? 0 };

export const filteredColumns = ({ filters }: Market) => [
  ...new Set(Object.values(filters).flatMap(filter => filter.column ?? [])),
];

export const allColumns = (market: Market) => [...filteredColumns(market), publishedAt];

/** An empty list is no filter. */
export const isGiven = (value: unknown): value is {} =>
  Array.isArray(value) ? value.length > 0 : value !== undefined;

export const conditionsOf = ({ filters }: Market, given: Record<string, unknown>) =>
  Object.entries(filters).flatMap(([name, filter]) => {
    const value = given[name];
    return isGiven(value) ? filter.conditions(value) : [];
  });

export const allOf = (conditions: Condition[]): Sql => ({
  sql: conditions.map(condition => condition.sql).join(' AND ') || 'TRUE',
  params: conditions.flatMap(condition => condition.params),
});

// better-sqlite3 binds a number as a float, which SQLite would convert again for each row.
const toInteger = (param: Value | bigint) => (typeof param === 'number' ? BigInt(param) : param);

/** What follows FROM, to the end of the WHERE clause. */
export function rowsOf(source: string, conditions: Condition[], ...sourceParams: Value[]): Sql {
  const { sql, params } = allOf(conditions);
  return { sql: `${source} WHERE ${sql}`, params: [...sourceParams, ...params.map(toInteger)] };
}
