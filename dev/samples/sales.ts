import { adConfirmationEndpoints } from '@sikka/contract/adConfirmation';
import { adEndpoints } from '@sikka/contract/ads';
import { DAY } from '@sikka/contract/time';
import assert from 'node:assert/strict';
import { playChat } from './chats';
import { askingPrice } from './prices';
import type { Market, SampleServer } from './types';

/** Sells the trader's oldest active car to the buyer login, who is then invited to review. */
export async function loadSale(server: SampleServer, { ads, logins: { buyer, trader } }: Market) {
  const car = ads.findLast(
    ({ sellerId, kind, status }) => sellerId === trader.id && kind === 'car' && status === 'active',
  );
  assert.ok(car?.priceAed, `${trader.email} has no active car ad`);
  await playChat(server, buyer, car, {
    age: 3 * DAY,
    lines: [
      ['buyer', 'The inspection was fine. Can we transfer it tomorrow?'],
      ['seller', 'Yes. See you at the licensing centre at ten.'],
    ],
  });
  const [conversationId] = server.db.column<string>(
    'SELECT id FROM conversations WHERE adId = ? AND buyerId = ?',
    [car.id, buyer.id],
  );
  const soldPriceAed = askingPrice(car.priceAed * 0.96);
  await server.call(trader, adEndpoints.sold, { id: car.id, conversationId, soldPriceAed });
}

/** Leaves the old ads of the test logins unconfirmed, so that they get "Still for sale?". */
export async function loadConfirmations(server: SampleServer, { people, logins }: Market) {
  const loginIds = Object.values(logins).map(({ id }) => id);
  for (const person of people.filter(({ id }) => !loginIds.includes(id))) {
    await server.call(person, adConfirmationEndpoints.confirmAll, {});
  }
}
