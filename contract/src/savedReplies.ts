import { z } from 'zod';
import { endpoint } from './endpoint';
import { text } from './fields';

export const savedReplyLimits = { count: 8, length: 300 };

const savedReplies = z.object({
  texts: z.array(z.string()).nullable().describe('Null until the user has saved a list.'),
});

export const savedReplyEndpoints = {
  get: endpoint({
    method: 'GET',
    path: '/me/saved-replies',
    summary: 'Your saved chat replies',
    access: 'account',
    reply: savedReplies,
  }),
  set: endpoint({
    method: 'PUT',
    path: '/me/saved-replies',
    summary: 'Replace your saved chat replies',
    access: 'account',
    body: z.object({
      texts: z.array(text(savedReplyLimits.length).min(1, 'required')).max(savedReplyLimits.count),
    }),
    reply: savedReplies,
  }),
};
