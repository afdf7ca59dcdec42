import { z } from 'zod';
import { publicUser } from './accounts';
import { adEndpoints } from './ads';
import { endpoint } from './endpoint';
import { id } from './fields';

const sale = z
  .object({
    conversationId: id.nullable(),
    /** Null if the seller named nobody, or the buyer has deleted their account. */
    buyer: publicUser.nullable(),
    soldPriceAed: z.int().nullable(),
    isReviewed: z.boolean().describe('Whether the buyer has reviewed the seller.'),
  })
  .meta({ id: 'Sale' });
export type Sale = z.output<typeof sale>;

export const saleEndpoints = {
  get: endpoint({
    method: 'GET',
    path: '/ads/:id/sale',
    summary: 'The buyer and price of a sold ad. Null for all but its seller and that buyer',
    access: 'account',
    reply: z.object({ sale: sale.nullable() }),
  }),
  relist: endpoint({
    method: 'POST',
    path: '/ads/:id/relist',
    summary: 'Copy a sold ad and its media to a new draft. Repeating it gives the same copy',
    access: 'member',
    reply: adEndpoints.get.reply,
  }),
};
