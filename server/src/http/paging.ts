import type { List, PageQuery } from '@sikka/contract/endpoint';
import { PAGE_SIZE } from '@sikka/contract/limits';
import { invalid } from '../core/errors';

interface Source<Row, Item> {
  total: number;
  /** Runs SQL that ends `AND key < :after ORDER BY key DESC LIMIT :limit OFFSET :offset`. */
  rows(window: { after: number; limit: number; offset: number }): Row[];
  keyOf(row: Row): number;
  present(rows: Row[]): Item[];
}

/** One page of a list that runs down a unique whole-number key. */
export function pageOf<Row, Item>(
  { page = 1, after }: PageQuery,
  { total, rows, keyOf, present }: Source<Row, Item>,
): List<Item> {
  if (after && !/^-?\d{1,16}$/.test(after)) throw invalid({ after: 'badCursor' });
  const found = rows({
    after: after ? Number(after) : Number.MAX_SAFE_INTEGER,
    // One more than a page tells whether another follows.
    limit: PAGE_SIZE + 1,
    offset: after ? 0 : (page - 1) * PAGE_SIZE,
  });
  const last = found.length > PAGE_SIZE ? found[PAGE_SIZE - 1] : undefined;
  return {
    items: present(found.slice(0, PAGE_SIZE)),
    total,
    nextCursor: last === undefined ? null : String(keyOf(last)),
  };
}
