import { OFFERS_PER_BUYER } from '@sikka/contract/proposals';
import { Refusal } from '../../core/errors';
import type { Context } from '../../feature';
import type { Sender } from '../messages';

/**
 * Keeps a buyer's mailbox from finding the minimum by binary search. A buyer's offer uses up one of
 * the allowance, and a seller's adds one. Call it in a transaction, which the refusal rolls back.
 */
export function countOffer({ db, users }: Context, adId: string, sender: Sender) {
  const isBuyer = sender.membership.side === 'buyer';
  const { mailbox } = users.get(isBuyer ? sender.authorId : sender.recipientId);
  const { usedCount } = db.one<{ usedCount: number }>(
    `INSERT INTO offer_counts VALUES (?, ?, ?)
     ON CONFLICT DO UPDATE SET usedCount = usedCount + excluded.usedCount RETURNING usedCount`,
    [adId, users.hashMailbox(mailbox), isBuyer ? 1 : -1],
  );
  if (usedCount <= OFFERS_PER_BUYER) return;
  const message = `A buyer makes up to ${OFFERS_PER_BUYER} offers on an ad, and one more for each counter-offer.`;
  throw new Refusal(429, 'tooManyOffers', message);
}
