import type { List, PageQuery } from '@sikka/contract/endpoint';
import { PAGE_SIZE } from '@sikka/contract/limits';
import type { Sort } from '@sikka/contract/search';
import { invalid } from '../core/errors';
import type { MatchSet } from './indexReader';
import type { Position, Sorter } from './sorting';

export type Paging = PageQuery & { sort: Sort };

/** A cursor is a position in one order, so it holds even when its ad has gone. */
function parseCursor(cursor: string, sort: Sort): Position {
  const [, value, num] = cursor.match(`^${sort}_(\\d{1,15})_(\\d{1,9})$`) ?? [];
  if (!value) throw invalid({ after: 'badCursor' });
  return [Number(value), Number(num)];
}

/** The numbers of the ads on one page of the matches. */
export function readPage(sorter: Sorter, matchSet: MatchSet, paging: Paging): List<number> {
  const { sort, page = 1, after } = paging;
  const start = after ? { after: parseCursor(after, sort) } : { offset: (page - 1) * PAGE_SIZE };
  // One more than a page tells whether another follows.
  const nums = sorter.readSlice(matchSet, { ...start, limit: PAGE_SIZE + 1 });
  const last = nums.length > PAGE_SIZE && nums[PAGE_SIZE - 1];
  return {
    items: nums.slice(0, PAGE_SIZE),
    total: matchSet.matches.size,
    nextCursor: last ? `${sort}_${sorter.getValue(last)}_${last}` : null,
  };
}
