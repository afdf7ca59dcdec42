import { z } from 'zod';
import { endpoint } from './endpoint';

export const APP_VERSION_HEADER = 'X-App-Version';

export const appVersion = z
  .string()
  .regex(/^\d{1,6}\.\d{1,6}\.\d{1,6}$/, 'must be a version such as 1.4.0');

export const appVersionEndpoints = {
  get: endpoint({
    method: 'GET',
    path: '/app-version',
    summary: 'The minimum app version, and the store pages that have the update',
    access: 'public',
    reply: z.object({
      minVersion: z.string(),
      appStoreUrl: z.string().nullable(),
      playStoreUrl: z.string().nullable(),
    }),
  }),
};
