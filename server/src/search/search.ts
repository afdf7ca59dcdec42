import type { AdKind } from '@sikka/contract/adFields';
import type { List, PageQuery } from '@sikka/contract/endpoint';
import type { Search } from '@sikka/contract/filters';
import { limits, PAGE_SIZE } from '@sikka/contract/limits';
import type { Counts, Sort } from '@sikka/contract/search';
import { priceSteps } from '@sikka/contract/searchSteps';
import type { AdRow } from '../ads/adRow';
import { invalid } from '../core/errors';
import type { Context } from '../feature';
import { conditionsOf, orders } from './market';
import { createMarkets } from './markets';

/** Answers questions about the active ads. It holds no state, so any feature may make its own. */
export function createSearch(context: Pick<Context, 'db' | 'catalogue'>) {
  const { db } = context;
  const markets = createMarkets(context);

  function matching(kind: AdKind, filters: Record<string, unknown>) {
    const tests = conditionsOf(markets[kind], filters).map(condition =>
      'match' in condition
        ? { sql: `num IN (SELECT rowid FROM search_${kind}_terms(?))`, params: [condition.match] }
        : condition,
    );
    return {
      sql: `search_${kind} WHERE ${tests.map(test => test.sql).join(' AND ') || 'TRUE'}`,
      params: tests.flatMap(test => test.params),
    };
  }

  function count({ kind, filters }: Search) {
    const { sql, params } = matching(kind, filters);
    return db.number(`SELECT count(*) FROM ${sql}`, params);
  }

  return {
    count,

    /** How many ads match, and their lowest and highest price. */
    priceRange({ kind, filters }: Search) {
      const { sql, params } = matching(kind, filters);
      return db.one<{ count: number; fromAed: number | null; toAed: number | null }>(
        `SELECT count(*) AS count, min(priceAed) AS fromAed, max(priceAed) AS toAed FROM ${sql}`,
        params,
      );
    },

    page(search: Search, { sort, page = 1, after }: PageQuery & { sort: Sort }): List<AdRow> {
      const { column, direction } = orders[sort];
      const cursor = after?.match(`^${sort}_(\\d{1,15})_(\\d{1,15})$`)?.slice(1).map(Number);
      if (after && !cursor) throw invalid({ after: 'badCursor' });
      const { sql, params } = matching(search.kind, search.filters);
      const found = db.all<{ num: number; key: number }>(
        `SELECT num, ${column} AS key FROM ${sql}
         ${cursor ? `AND (${column}, num) ${direction === 'ASC' ? '>' : '<'} (?, ?)` : ''}
         ORDER BY ${column} ${direction}, num ${direction} LIMIT ${PAGE_SIZE + 1} OFFSET ?`,
        [...params, ...(cursor ?? []), cursor ? 0 : (page - 1) * PAGE_SIZE],
      );
      const last = found.length > PAGE_SIZE ? found[PAGE_SIZE - 1] : undefined;
      return {
        items: db.all<AdRow>(
          'SELECT ads.* FROM json_each(?) AS page CROSS JOIN ads ON num = page.value',
          JSON.stringify(found.slice(0, PAGE_SIZE).map(row => row.num)),
        ),
        total: count(search),
        nextCursor: last ? `${sort}_${last.key}_${last.num}` : null,
      };
    },

    counts(search: Search): Counts {
      function countBy(column: string, without: object) {
        const { sql, params } = matching(search.kind, { ...search.filters, ...without });
        return db.all<{ value: number; ads: number }>(
          `SELECT ${column} AS value, count(*) AS ads FROM ${sql} GROUP BY 1`,
          params,
        );
      }
      const options: Counts['options'] = {};
      for (const [name, { column }] of Object.entries(markets[search.kind].filters)) {
        if (!column?.optionsOf) continue;
        const tally = new Map<string | number, number>();
        for (const { value, ads } of countBy(column.name, { [name]: undefined })) {
          for (const option of column.optionsOf(value)) {
            tally.set(option, (tally.get(option) ?? 0) + ads);
          }
        }
        options[name] = Object.fromEntries(tally);
      }
      const byPrice = countBy('priceAed', { priceFrom: undefined, priceTo: undefined });
      const prices = priceSteps[search.kind].map((from, at, steps) => {
        const next = steps[at + 1];
        const inBand = byPrice.filter(({ value }) => value >= from && value < (next ?? Infinity));
        const to = next ?? limits.priceAed.max;
        return { from, to, count: inBand.reduce((sum, { ads }) => sum + ads, 0) };
      });
      return { total: count(search), options, prices };
    },
  };
}
