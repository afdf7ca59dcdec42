import type { List, PageQuery } from '@sikka/contract/endpoint';
import { PAGE_SIZE } from '@sikka/contract/limits';
import type { Sort } from '@sikka/contract/search';
import type { Db } from '../core/db';
import { invalid } from '../core/errors';
import { orders } from './orders';
import type { Plans } from './planner';

export type Paging = PageQuery & { sort: Sort };

/** A cursor is a place in one order, so it holds even when its ad has gone. */
function readCursor(after: string, sort: Sort) {
  const place = after.match(`^${sort}_(\\d{1,15})_(\\d{1,15})$`);
  if (!place) throw invalid({ after: 'badCursor' });
  return place.slice(1).map(Number);
}

/** The numbers of the ads on one page of the matches. */
export function readPage(
  db: Db,
  plans: Plans,
  total: number,
  { sort, page = 1, after }: Paging,
): List<number> {
  const cursor = after ? readCursor(after, sort) : [];
  const offset = after ? 0 : (page - 1) * PAGE_SIZE;
  if (offset >= total) return { items: [], total, nextCursor: null };

  const { column, direction } = orders[sort];
  const { sql, params } = plans.toPage(column, offset + PAGE_SIZE, total).rows();
  // One more than a page tells whether another follows.
  const nums = db.column<number>(
    `SELECT num FROM ${sql}
     ${after ? `AND (${column}, num) ${direction === 'ASC' ? '>' : '<'} (?, ?)` : ''}
     ORDER BY ${column} ${direction}, num ${direction} LIMIT ${PAGE_SIZE + 1} OFFSET ?`,
    [...params, ...cursor, offset],
  );
  const items = nums.slice(0, PAGE_SIZE);
  if (nums.length <= PAGE_SIZE) return { items, total, nextCursor: null };

  const last = items.at(-1);
  const place = db.number(`SELECT ${column} FROM ${plans.table} WHERE num = ?`, last);
  return { items, total, nextCursor: `${sort}_${place}_${last}` };
}
