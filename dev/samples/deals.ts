import { adEndpoints } from '@sikka/contract/ads';
import { chatEndpoints } from '@sikka/contract/chat';
import { offerEndpoints, viewingEndpoints } from '@sikka/contract/proposals';
import { savedReplyEndpoints } from '@sikka/contract/savedReplies';
import { dubaiDay, HOUR, isoTime, startOfDubaiDay } from '@sikka/contract/time';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type { Market, SampleServer } from './types';

const SHOWROOM = { lat: 25.1712, lng: 55.3705 };

/** Three offers on one of the trader's cars. The test buyer's is accepted, and has a viewing. */
export async function loadDeals(server: SampleServer, { ads, logins }: Market) {
  const { buyer, trader } = logins;
  const ad = ads
    .filter(
      ({ sellerId, kind, status }) =>
        sellerId === trader.id && kind === 'car' && status === 'active',
    )
    .at(1);
  assert.ok(ad?.priceAed, 'The trader needs two active car ads');
  const { id: adId, priceAed } = ad;
  const scalePrice = (factor: number) => Math.round((priceAed * factor) / 500) * 500;

  async function makeOffer(author: { id: string }, factor: number) {
    const { id } = await server.call(author, chatEndpoints.start, { adId });
    const input = { id, clientId: randomUUID(), amountAed: scalePrice(factor) };
    return server.call(author, offerEndpoints.create, input);
  }

  await server.call(trader, adEndpoints.update, {
    id: adId,
    minOfferAed: scalePrice(0.8),
    hasLoan: true,
  });
  await makeOffer(server.users.findOrCreate('james@sikka.example'), 0.6);
  await makeOffer(server.users.findOrCreate('khalid@sikka.example'), 0.9);
  const offer = await makeOffer(buyer, 0.95);
  await server.call(trader, offerEndpoints.accept, offer);

  const viewing = await server.call(trader, viewingEndpoints.create, {
    id: offer.conversationId,
    clientId: randomUUID(),
    startsAt: isoTime(startOfDubaiDay(dubaiDay(server.now()) + 1) + 17 * HOUR),
    place: SHOWROOM,
  });
  await server.call(buyer, viewingEndpoints.accept, viewing);
  await server.call(trader, savedReplyEndpoints.set, {
    texts: [
      'Yes, it is available.',
      'We are open every day from 10 AM to 9 PM.',
      'نعم، متوفرة. تفضّل بزيارة المعرض.',
    ],
  });
}
