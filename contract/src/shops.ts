import { z } from 'zod';
import { endpoint } from './endpoint';
import { coordinates, text } from './fields';
import { openingHours } from './openingHours';

export const SHOP_DESCRIPTION_LENGTH = 1000;
export const SHOP_ADDRESS_LENGTH = 200;

export const shopFields = z.strictObject({
  description: text(SHOP_DESCRIPTION_LENGTH),
  address: text(SHOP_ADDRESS_LENGTH),
  pin: coordinates.nullable(),
  openingHours,
  showPhone: z.boolean().describe('Whether signed-in buyers can get the account’s phone number.'),
});

export const shop = z.object(shopFields.shape).meta({ id: 'Shop' });
export type Shop = z.output<typeof shop>;

export const shopEndpoints = {
  update: endpoint({
    method: 'PATCH',
    path: '/me/shop',
    summary: 'Edit your shop front, as a trader',
    access: 'member',
    body: shopFields.partial(),
    reply: shop,
  }),
  revealPhone: endpoint({
    method: 'POST',
    path: '/sellers/:id/phone',
    summary: 'Get a shop’s phone number for a call or WhatsApp, which counts as a lead',
    access: 'member',
    reply: z.object({ phone: z.string().nullable() }),
  }),
};
