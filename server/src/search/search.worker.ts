import type { Search } from '@sikka/contract/filters';
import { createCatalogue } from '../catalogue/catalogue';
import { openDatabase } from '../core/db';
import type { Paging } from './page';
import { createSearch } from './search';

export interface SearchTask {
  dataDir: string;
  method: 'count' | 'counts' | 'page';
  query: Search & Paging;
}

async function openSearch(dataDir: string) {
  const db = await openDatabase(dataDir, { readonly: true });
  const search = createSearch({ db, catalogue: createCatalogue({ db }) });
  // In one transaction, all of a task's statements see one snapshot while the server writes.
  return db.connection.transaction(({ method, query }: SearchTask) => search[method](query, query));
}

let runInTransaction: Awaited<ReturnType<typeof openSearch>> | undefined;

export default async function runTask(task: SearchTask) {
  runInTransaction ??= await openSearch(task.dataDir);
  return runInTransaction(task);
}
