import { z } from 'zod';
import { adEndpoints } from './ads';
import { endpoint } from './endpoint';

/** How long an active ad goes without an edit or a confirmation before its seller is reminded. */
export const DAYS_UNTIL_REMINDER = 30;

/** How long a reminder goes unanswered before the ad is paused. */
export const DAYS_UNTIL_PAUSE = 14;

export const adConfirmationEndpoints = {
  confirm: endpoint({
    method: 'POST',
    path: '/ads/:id/confirm',
    summary: 'Confirm that an active ad is still for sale',
    access: 'member',
    reply: adEndpoints.get.reply,
  }),
  confirmAll: endpoint({
    method: 'POST',
    path: '/me/ads/confirm',
    summary: 'Confirm that all your active ads are still for sale',
    access: 'member',
  }),
  countUnconfirmed: endpoint({
    method: 'GET',
    path: '/me/ads/unconfirmed',
    summary: 'How many of your active ads will be paused unless you confirm them',
    access: 'account',
    reply: z.object({ count: z.int() }),
  }),
};
