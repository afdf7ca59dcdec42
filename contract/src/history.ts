import { z } from 'zod';
import { endpoint } from './endpoint';
import { id, timestamp } from './fields';
import { search } from './filters';

export const HISTORY_LENGTH = 20;
export const MAX_HISTORY_CHANGES = 50;

const historyChange = z.discriminatedUnion('action', [
  z.object({ action: z.enum(['add', 'remove']), search }),
  z.object({ action: z.literal('clear') }),
]);
export type HistoryChange = z.output<typeof historyChange>;

const history = z
  .object({ items: z.array(z.object({ id, search, createdAt: timestamp })) })
  .meta({ id: 'SearchHistory' });

export const historyEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/search/history',
    summary: 'Your last 20 searches, newest first',
    access: 'account',
    reply: history,
  }),
  change: endpoint({
    method: 'PATCH',
    path: '/search/history',
    summary: 'Add, remove or clear searches, in the order given. A repeat moves to the top',
    access: 'account',
    body: z.object({ changes: z.array(historyChange).max(MAX_HISTORY_CHANGES) }),
    reply: history,
  }),
};
