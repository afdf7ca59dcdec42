import type { Search } from '@sikka/contract/filters';
import { MINUTE } from '@sikka/contract/time';
import { extname } from 'node:path';
import { Piscina } from 'piscina';
import type { Context } from '../feature';
import { readCursor, type Paging } from './page';
import { createSearch } from './search';
import type { SearchTask } from './search.worker';

// The worker is beside this module, both as source and built.
const WORKER_URL = new URL(`search.worker${extname(import.meta.url)}`, import.meta.url).href;

/**
 * Runs a query in a worker thread once its market is so large that a broad query would block the
 * event loop. Below that size a thread would only cost memory and latency.
 */
export function createAsyncSearch(context: Context) {
  const { dataDir, searchWorkerThreshold } = context.settings;
  const search = createSearch(context);
  const pool = new Piscina({ minThreads: 0, maxThreads: 2, idleTimeout: 10 * MINUTE });
  pool.on('error', (err: unknown) => context.log.error({ err }, 'search worker failed'));

  async function runQuery<Query extends Search, Result>(
    method: SearchTask['method'],
    query: Query,
    runInThisThread: (query: Query) => Result,
  ): Promise<Result> {
    if (search.estimateAdCount(query.kind) < searchWorkerThreshold) return runInThisThread(query);
    // Given per task, a file that fails to load rejects the task instead of leaving it queued.
    return pool.run({ dataDir, method, query }, { filename: WORKER_URL });
  }

  return {
    count: (query: Search) => runQuery('count', query, search.count),
    counts: (query: Search) => runQuery('counts', query, search.counts),
    page(query: Search & Paging) {
      // Validated here, because a Refusal thrown in a worker arrives as a plain Error.
      readCursor(query);
      return runQuery('page', query, () => search.page(query, query));
    },
    stopWorkers: () => pool.destroy(),
  };
}
