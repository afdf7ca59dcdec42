import type { List, PageQuery } from '@sikka/contract/endpoint';
import { PAGE_SIZE } from '@sikka/contract/limits';
import type { Sort } from '@sikka/contract/search';
import type { Db } from '../core/db';
import { invalid } from '../core/errors';
import type { Counter } from './counting';
import { orders } from './orders';
import type { Plan, Plans } from './planner';

export type Paging = PageQuery & { sort: Sort };

/** A cursor is a position in one order, so it holds even when its ad has gone. */
export function readCursor({ after, sort }: Paging) {
  if (!after) return [];
  const position = after.match(`^${sort}_(\\d{1,15})_(\\d{1,15})$`);
  if (!position) throw invalid({ after: 'badCursor' });
  return position.slice(1).map(Number);
}

/** An inactive ad in the backlog may still be counted, but must never be shown. */
const excludeInactiveAds = (db: Db, nums: number[]) =>
  db.column<number>(
    `SELECT value FROM json_each(?)
     WHERE value NOT IN search_backlog OR (SELECT status FROM ads WHERE num = value) = 'active'`,
    JSON.stringify(nums),
  );

/** The numbers of the ads on one page of the matches. */
export function readPage(db: Db, plans: Plans, counter: Counter, paging: Paging): List<number> {
  const { sort, page = 1, after } = paging;
  const cursor = readCursor(paging);
  const offset = after ? 0 : (page - 1) * PAGE_SIZE;
  // One more than a page tells whether another follows.
  const end = offset + PAGE_SIZE + 1;
  const { column, direction } = orders[sort];

  function selectInOrder(plan: Plan, limitClause = '', ...limitParams: number[]) {
    const { sql, params } = plan.rows();
    return db.column<number>(
      `SELECT num FROM ${sql}
       ${after ? `AND (${column}, num) ${direction === 'ASC' ? '>' : '<'} (?, ?)` : ''}
       ORDER BY ${column} ${direction}, num ${direction} ${limitClause}`,
      [...params, ...cursor, ...limitParams],
    );
  }

  /** One scan gives the total and the page. Cheaper when few of the scanned rows match. */
  function readInOnePass() {
    const matches = selectInOrder(plans.toSortedAds);
    return { total: matches.length, nums: matches.slice(offset, end) };
  }

  function readInTwoPasses() {
    const total = counter.countAds(plans);
    if (offset >= total) return { total, nums: [] };
    const plan = plans.toPage(column, end, total);
    return { total, nums: selectInOrder(plan, `LIMIT ${PAGE_SIZE + 1} OFFSET ?`, offset) };
  }

  const twoPassCost = plans.toCount().cost + plans.toPage(column, end, plans.likelyMatches).cost;
  const isOnePassCheaper = !after && plans.toSortedAds.cost < twoPassCost;
  const { total, nums } = isOnePassCheaper ? readInOnePass() : readInTwoPasses();
  const items = excludeInactiveAds(db, nums.slice(0, PAGE_SIZE));
  if (nums.length <= PAGE_SIZE) return { items, total, nextCursor: null };

  const last = nums[PAGE_SIZE - 1];
  const sortValue = db.number(`SELECT ${column} FROM ${plans.table} WHERE num = ?`, last);
  return { items, total, nextCursor: `${sort}_${sortValue}_${last}` };
}
