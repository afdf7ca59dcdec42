import type { SaleFields } from '@sikka/contract/ads';
import type { Sale } from '@sikka/contract/sales';
import type { AdRow } from '../ads/adRow';
import { notFound } from '../core/errors';
import type { Context } from '../feature';
import { createReviews } from '../reviews/reviews';

interface SaleRow {
  adId: string;
  sellerId: string;
  buyerId: string | null;
  soldPriceAed: number | null;
}

export function createSales(context: Context) {
  const { db, ads, events, users } = context;
  const reviews = createReviews(context);
  const findRow = (adId: string) => db.get<SaleRow>('SELECT * FROM sales WHERE adId = ?', adId);

  function getBuyerId({ id: adId, sellerId }: AdRow, conversationId: string) {
    const membership = db.get<Pick<SaleRow, 'buyerId'>>(
      'SELECT buyerId FROM memberships WHERE id = ? AND userId = ? AND adId = ?',
      [conversationId, sellerId, adId],
    );
    if (!membership) throw notFound('conversation about this ad');
    return membership.buyerId;
  }

  return {
    /** For an ad that is already sold, this corrects the given fields and keeps the others. */
    recordSale(ad: AdRow, { conversationId, ...price }: SaleFields) {
      const emptySale = { adId: ad.id, sellerId: ad.sellerId, buyerId: null, soldPriceAed: null };
      const previous = findRow(ad.id) ?? emptySale;
      const sale = { ...previous, ...price };
      if (conversationId !== undefined) {
        sale.buyerId = conversationId === null ? null : getBuyerId(ad, conversationId);
      }

      return db.transaction(() => {
        const soldAd = ads.act(ad, 'sold');
        db.run('REPLACE INTO sales VALUES (:adId, :sellerId, :buyerId, :soldPriceAed)', sale);
        if (sale.buyerId !== previous.buyerId) {
          const { buyerId } = sale;
          events.emit('buyerChanged', { ad: soldAd, buyerId, previousBuyerId: previous.buyerId });
        }
        return soldAd;
      });
    },

    /** Null unless the reader is the seller or the buyer. */
    findSale(adId: string, readerId: string): Sale | null {
      const sale = findRow(adId);
      if (!sale || ![sale.sellerId, sale.buyerId].includes(readerId)) return null;

      const buyer = sale.buyerId === null ? undefined : users.find(sale.buyerId);
      const [conversationId = null] = db.column<string>(
        'SELECT id FROM conversations WHERE adId = :adId AND buyerId = :buyerId',
        sale,
      );
      return {
        conversationId,
        buyer: buyer ? users.toPublic(buyer) : null,
        soldPriceAed: sale.soldPriceAed,
        isReviewed: !!buyer && !!reviews.written(buyer.id, sale.sellerId),
      };
    },
  };
}
