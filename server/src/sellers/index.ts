import type { AdKind } from '@sikka/contract/adFields';
import { sellerEndpoints } from '@sikka/contract/sellers';
import { getShopUrl } from '@sikka/contract/share';
import type { UserRow } from '../accounts/userRow';
import { visibleSeller } from '../accounts/visibleSeller';
import type { Context, Feature } from '../feature';
import { pageOf } from '../http/paging';
import { route } from '../http/route';
import { hasSoldTo, presentReview } from '../reviews/presentReview';
import { createReviews } from '../reviews/reviews';
import { createShopRoutes } from './shopRoutes';
import { presentShop } from './shops';

const ON_SALE = `FROM ads WHERE sellerId = :id AND kind = :kind AND status = 'active'`;

export function sellersFeature(context: Context): Feature {
  const { db, users, cards, settings } = context;
  const reviews = createReviews(context);
  const countAds = (id: string, kind: AdKind) =>
    db.number(`SELECT count(*) ${ON_SALE}`, { id, kind });

  function readersPart(sellerId: string, reader: UserRow | undefined) {
    const mine = reader && reviews.written(reader.id, sellerId);
    if (mine) return { mayReview: false, myReview: presentReview(context, mine, reader) };
    const mayReview =
      reader?.hiddenReason === null &&
      !!reviews.qualifyingChat(reader.id, sellerId) &&
      !reviews.isReviewUsedByAlias(reader.id, sellerId);
    return { mayReview, myReview: null };
  }

  return {
    routes: [
      ...createShopRoutes(context),

      route(sellerEndpoints.get, ({ user, params: { id } }) => {
        const seller = visibleSeller(context, id, user);
        const isTrader = seller.sellerType === 'trader';
        return {
          ...users.toPublic(seller),
          ...readersPart(id, user),
          soldToMe: !!user && hasSoldTo(db, id, user.id),
          starCounts: reviews.starCounts(id),
          activeAds: { car: countAds(id, 'car'), plate: countAds(id, 'plate') },
          shop: isTrader ? presentShop(db, seller) : null,
          shareUrl: isTrader ? getShopUrl(settings.publicUrl, id) : null,
          hiddenReason: seller.hiddenReason,
        };
      }),

      route(sellerEndpoints.ads, ({ user, params, query }) => {
        const { id } = visibleSeller(context, params.id, user);
        return pageOf(query, {
          total: countAds(id, query.kind),
          rows: window =>
            db.column<number>(
              `SELECT num ${ON_SALE} AND num < :after ORDER BY num DESC LIMIT :limit OFFSET :offset`,
              { ...window, id, kind: query.kind },
            ),
          keyOf: num => num,
          present: nums => cards.rowsByNums(nums).map(cards.of),
        });
      }),
    ],
  };
}
