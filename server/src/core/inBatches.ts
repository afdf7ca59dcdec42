import type { Db } from './db';

const BATCH = 500;

/**
 * The rows of a query that asks for `num > :after`, in the order of `num`. They are read a batch at
 * a time, so the caller may write in between or stop early.
 */
export function* inBatches<Row>(db: Db, sql: string, params: { after: number }) {
  const batchSql = `${sql} ORDER BY num LIMIT ${BATCH}`;
  for (let after: number | undefined = params.after; after !== undefined;) {
    const batch: (Row & { num: number })[] = db.all(batchSql, { ...params, after });
    yield* batch;
    after = batch[BATCH - 1]?.num;
  }
}
