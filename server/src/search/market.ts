import type { AdKind } from '@sikka/contract/adFields';
import type { Sort } from '@sikka/contract/search';
import type { Choice } from '@sikka/contract/vocabulary';
import type { AdRow } from '../ads/adRow';

export type ListedAd = AdRow & {
  sellerType: Choice<'sellerType'>;
  licence: Choice<'licence'> | null;
};

/** Puts an ad in the bitmap of `key`. If the key is an option, `label` is its name in the counts. */
export interface IndexEntry {
  key: string;
  label?: string;
}

/** An integer that ads are sorted or bounded by. */
export interface Column {
  name: string;
  getValue(ad: ListedAd): number;
  /** Ascending. Each has a bitmap of the ads whose value is at least that threshold. */
  thresholds: number[];
}

/** Ties go by `ads.num` in the same direction, so the order is total. */
export interface SortOrder {
  column: Column;
  direction: 'ASC' | 'DESC';
}

/** The ad has any of `keys`, or none of `excludedKeys`, or its value in `column` is within `bound`. */
export type Condition =
  | { keys: string[] }
  | { excludedKeys: string[] }
  | { column: Column; operator: '>=' | '<='; bound: number };

export interface Filter<Given, Filters = unknown> {
  /** An ad passes the filter if it meets all of these. */
  toConditions(given: Given, filters: Filters): Condition[];
  getEntries?(ad: ListedAd): IndexEntry[];
  /** Raise it when `getEntries` gives other keys for the same ad, so that servers reindex. */
  version?: number | string;
  column?: Column;
  /** Present if ads are counted by option. The options are the keys with these prefixes. */
  getOptionPrefixes?(filters: Filters): string[];
  /** Its values narrow each other, so its options are counted with the filter itself applied. */
  requiresAllValues?: boolean;
  /** Present if the filter is also the SQL expression `value operator operand`, on two integers. */
  comparison?: {
    getValue(ad: ListedAd): number;
    operator: string;
    toOperand(given: Given): number;
    /** For a bit mask, the choice that each bit stands for. */
    choices?: readonly (number | string)[];
  };
}

/** All that search knows about one kind of ad. The index, queries and counts follow from it. */
export interface Market<Filters = Record<string, unknown>> {
  kind: AdKind;
  filters: { [Name in keyof Filters]-?: Filter<NonNullable<Filters[Name]>, Filters> };
  sorts: Record<'newest' | 'priceAsc' | 'priceDesc', SortOrder> & Partial<Record<Sort, SortOrder>>;
}

export function listColumns({ filters, sorts }: Market) {
  const columns = [...Object.values(filters), ...Object.values(sorts)].map(each => each.column);
  return [...new Set(columns)].filter(column => column !== undefined);
}

export const ALL_ADS_KEY = 'all';

export function listEntries({ filters }: Market, ad: ListedAd) {
  const entries: IndexEntry[] = [{ key: ALL_ADS_KEY }];
  return entries.concat(...Object.values(filters).map(filter => filter.getEntries?.(ad) ?? []));
}

export const toThresholdKey = ({ name }: Column, threshold: number) => `${name}>=${threshold}`;

/** An empty list is no filter. */
export const isGiven = (value: unknown): value is {} =>
  Array.isArray(value) ? value.length > 0 : value !== undefined;

/** The conditions of the filter called `name`, in a search for `filters`. */
export function toConditions(market: Market, name: string, filters: Record<string, unknown>) {
  const given = filters[name];
  return (isGiven(given) && market.filters[name]?.toConditions(given, filters)) || [];
}
