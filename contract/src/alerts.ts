import { z } from 'zod';
import { endpoint, listOf } from './endpoint';
import { id, timestamp } from './fields';
import { search } from './filters';

export const ALERTS_PER_USER = 50;

const [carSearch, plateSearch] = search.options;
const saved = {
  id,
  userId: id,
  active: z.boolean(),
  lastNotifiedAt: timestamp.nullable(),
  createdAt: timestamp,
};

const alert = z
  .discriminatedUnion('kind', [carSearch.extend(saved), plateSearch.extend(saved)])
  .meta({ id: 'Alert' });
export type Alert = z.output<typeof alert>;

export const alertEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/alerts',
    summary: 'All your alerts on one page, newest first',
    access: 'account',
    reply: listOf(alert),
  }),
  create: endpoint({
    method: 'POST',
    path: '/alerts',
    summary: 'Save a search as an alert. Saving it again switches the same alert on',
    access: 'account',
    body: search,
    reply: alert,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/alerts/:id',
    summary: 'Switch an alert on or off',
    access: 'account',
    body: z.strictObject({ active: z.boolean() }),
    reply: alert,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/alerts/:id',
    summary: 'Delete an alert',
    access: 'account',
  }),
};
