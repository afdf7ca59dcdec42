import { z } from 'zod';
import { adCard } from './ads';
import { endpoint } from './endpoint';

export const MAX_SIMILAR_ADS = 8;

export const similarAdEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/ads/:id/similar',
    summary: 'Active ads that resemble this one, the most similar first',
    access: 'public',
    reply: z.object({ items: z.array(adCard) }),
  }),
};
