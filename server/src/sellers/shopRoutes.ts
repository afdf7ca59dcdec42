import { PAGE_SIZE } from '@sikka/contract/limits';
import { shareEndpoints } from '@sikka/contract/share';
import { shopEndpoints } from '@sikka/contract/shops';
import { requireTrader } from '../accounts/requireTrader';
import { isOnboarded, type UserRow } from '../accounts/userRow';
import { visibleSeller } from '../accounts/visibleSeller';
import { LimitRefusal } from '../core/errors';
import type { Context } from '../feature';
import { route } from '../http/route';
import { getRequestLanguage, sendMessagePage } from '../share/messagePage';
import { createPageHeaders } from '../share/pageHeaders';
import { renderShopPage, shopPageStrings } from './shopPage';
import { presentShop, updateShop } from './shops';

const ACTIVE_ADS = `FROM ads WHERE sellerId = ? AND status = 'active'`;

const hasPublicShop = (user: UserRow) =>
  user.sellerType === 'trader' && user.hiddenReason === null && isOnboarded(user);

export function createShopRoutes(context: Context) {
  const { db, cards, contactAccess, events, settings, users } = context;
  const pageHeaders = createPageHeaders(settings.publicUrl);

  function readShopPage(seller: UserRow) {
    const nums = db.column<number>(
      `SELECT num ${ACTIVE_ADS} ORDER BY num DESC LIMIT ${PAGE_SIZE}`,
      seller.id,
    );
    return {
      seller: users.toPublic(seller),
      shop: presentShop(db, seller),
      activeAdCount: db.number(`SELECT count(*) ${ACTIVE_ADS}`, seller.id),
      newestAds: cards.rowsByNums(nums).map(cards.of),
    };
  }

  return [
    route(shopEndpoints.update, ({ user, body }) => {
      requireTrader(user);
      updateShop(db, user.id, body);
      return presentShop(db, user);
    }),

    route(shopEndpoints.revealPhone, ({ user, params }) => {
      const seller = visibleSeller(context, params.id, user);
      const isShown = hasPublicShop(seller) && presentShop(db, seller).showPhone;
      const access = isShown ? contactAccess.request(seller, user) : undefined;
      if (access?.status === 'limited') {
        const message = 'The daily allowance of sellers’ phone numbers is used up.';
        throw new LimitRefusal(access.retryAfterMs, 'tooManyContacts', message);
      }
      const phone = access?.status === 'granted' ? seller.phone : null;
      if (phone) events.emit('shopContacted', { sellerId: seller.id, buyerId: user.id });
      return { phone };
    }),

    route(shareEndpoints.shopPage, ({ params, request, response }) => {
      const seller = users.find(params.id);
      const language = getRequestLanguage(request);
      if (!seller || !hasPublicShop(seller)) {
        sendMessagePage(response.status(404), language, shopPageStrings[language].notFound);
        return;
      }
      response.set(pageHeaders);
      response.send(renderShopPage(readShopPage(seller), language, settings.publicUrl));
    }),
  ];
}
