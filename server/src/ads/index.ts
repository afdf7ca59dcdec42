import { adEndpoints } from '@sikka/contract/ads';
import type { Context, Feature } from '../feature';
import { route } from '../http/route';
import { presentAd } from './details';
import { mergeAdChanges } from './mergeAdChanges';
import { scheduleAdResolution } from './resolutionJob';

const ADS_PER_ERASURE_BATCH = 200;

export function adsFeature(context: Context): Feature {
  const { ads, cards, events } = context;
  scheduleAdResolution(context);

  return {
    routes: [
      route(adEndpoints.create, ({ user, body }) =>
        presentAd(context, ads.create(user.id, body), user),
      ),
      route(adEndpoints.cards, ({ user, query }) => {
        const found = cards.visibleByIds(query.ids, user);
        return { items: query.ids.flatMap(id => found.get(id) ?? []) };
      }),
      route(adEndpoints.get, ({ user, params, request }) => {
        const ad = ads.visible(params.id, user);
        const viewer = user?.id ?? request.ip ?? '';
        const userAddress = user && request.ip;
        if (viewer !== ad.sellerId) events.emit('adViewed', { ad, viewer, userAddress });
        return presentAd(context, ad, user);
      }),
      route(adEndpoints.update, ({ user, params, body }) => {
        const ad = ads.owned(params.id, user);
        const changes = mergeAdChanges(presentAd(context, ad, user), body);
        return presentAd(context, ads.update(ad, changes), user);
      }),
      route(adEndpoints.remove, ({ user, params }) => ads.remove(ads.owned(params.id, user))),
      ...(['publish', 'pause', 'resume'] as const).map(action =>
        route(adEndpoints[action], ({ user, params }) =>
          presentAd(context, ads.act(ads.owned(params.id, user), action), user),
        ),
      ),
    ],

    erasure: { eraseVisibleRows: userId => ads.removeBySeller(userId, ADS_PER_ERASURE_BATCH) > 0 },
  };
}
