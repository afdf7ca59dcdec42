import { adEndpoints } from '@sikka/contract/ads';
import { licenceEndpoints } from '@sikka/contract/licences';
import { offerEndpoints, viewingEndpoints } from '@sikka/contract/proposals';
import { reviewEndpoints } from '@sikka/contract/reviews';
import { savedReplyEndpoints } from '@sikka/contract/savedReplies';
import { shopEndpoints } from '@sikka/contract/shops';
import { DAY, isoTime } from '@sikka/contract/time';
import { randomUUID } from 'node:crypto';
import { publishPlate, uploadPhoto } from '../ads';
import { startChat } from '../chat';

/** Stores a shop, and a deal from its offer to its review. Returns the trader and their paths. */
export async function seedDeal(server) {
  const trader = server.member({ displayName: 'Falcon Plates', sellerType: 'trader' });
  const buyer = server.member();
  await trader.call(shopEndpoints.update, { description: 'Rare numbers since 1998' });
  await trader.call(savedReplyEndpoints.set, { texts: ['Yes, it is available'] });
  const { mediaKey } = await uploadPhoto(trader, 'licence');
  await trader.call(licenceEndpoints.submit, { mediaKey });

  const ad = await publishPlate(trader, { priceAed: 10_000, minOfferAed: 8000, hideCode: true });
  const chat = await startChat(server, buyer, ad);
  const createEnvelope = () => ({ id: chat.id, clientId: randomUUID() });
  const startsAt = isoTime(server.now() + DAY);
  await buyer.call(viewingEndpoints.create, { ...createEnvelope(), startsAt });
  const offer = await buyer.call(offerEndpoints.create, { ...createEnvelope(), amountAed: 9000 });
  await trader.call(offerEndpoints.accept, { id: offer.id });
  await trader.call(adEndpoints.sold, { id: ad.id, conversationId: chat.id, soldPriceAed: 9000 });
  const review = await buyer.call(reviewEndpoints.create, { id: trader.id, stars: 5 });
  await trader.call(reviewEndpoints.saveReply, { id: review.id, text: 'Thank you' });

  const paths = [
    ...['/me/saved-replies', '/me/licence', `/ads/${ad.id}`, `/ads/${ad.id}/sale`],
    ...[`/sellers/${trader.id}`, `/sellers/${trader.id}/reviews`],
    `/conversations/${chat.id}/messages`,
  ];
  return { trader, paths };
}
