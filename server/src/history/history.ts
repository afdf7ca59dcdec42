import type { Search } from '@sikka/contract/filters';
import { HISTORY_LENGTH, type HistoryChange } from '@sikka/contract/history';
import { searchKey } from '@sikka/contract/searchEdits';
import { isoTime } from '@sikka/contract/time';
import { randomUUID } from 'node:crypto';
import type { Core } from '../core/core';

interface HistoryRow {
  id: string;
  kind: Search['kind'];
  filters: string;
  createdAt: number;
}

const toEntry = ({ id, kind, filters, createdAt }: HistoryRow) => ({
  id,
  search: { kind, filters: JSON.parse(filters) as Search['filters'] },
  createdAt: isoTime(createdAt),
});

export function createHistory({ db, now }: Core) {
  const list = (userId: string) => ({
    items: db
      .all<HistoryRow>('SELECT * FROM search_history WHERE userId = ? ORDER BY num DESC', userId)
      .map(toEntry),
  });

  const add = (userId: string, search: Search) =>
    db.run(
      `REPLACE INTO search_history (id, userId, kind, filters, searchKey, createdAt)
       VALUES (?, ?, ?, ?, ?, ?)`,
      [randomUUID(), userId, search.kind, JSON.stringify(search.filters), searchKey(search), now()],
    );

  const remove = (userId: string, search: Search) =>
    db.run('DELETE FROM search_history WHERE userId = ? AND searchKey = ?', [
      userId,
      searchKey(search),
    ]);

  const keepNewest = (userId: string, count: number) =>
    db.run(
      `DELETE FROM search_history WHERE num IN
         (SELECT num FROM search_history WHERE userId = ? ORDER BY num DESC LIMIT -1 OFFSET ?)`,
      [userId, count],
    );

  return {
    list,

    change: (userId: string, changes: HistoryChange[]) =>
      db.transaction(() => {
        for (const change of changes) {
          if (change.action === 'clear') keepNewest(userId, 0);
          else if (change.action === 'add') add(userId, change.search);
          else remove(userId, change.search);
        }
        keepNewest(userId, HISTORY_LENGTH);
        return list(userId);
      }),
  };
}
