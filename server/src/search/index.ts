import { adKinds } from '@sikka/contract/adFields';
import { searchEndpoints } from '@sikka/contract/search';
import type { AdRow } from '../ads/adRow';
import type { Context, Feature } from '../feature';
import { route } from '../http/route';
import { forEachMarket } from './markets';
import { createSearch } from './search';
import { createTables } from './tables';
import { defineTallyFunctions } from './tally';

export function searchFeature(context: Context): Feature {
  const { db, cards, users } = context;
  defineTallyFunctions(db);
  const tables = forEachMarket(context, market => createTables(db, market));
  for (const kind of adKinds) tables[kind].bringUpToDate();
  const search = createSearch(context);

  return {
    routes: [
      route(searchEndpoints.cars, ({ query: { filters = {}, ...paging } }) => {
        const found = search.page({ kind: 'car', filters }, paging);
        return { ...found, items: found.items.map(cards.ofCar) };
      }),
      route(searchEndpoints.plates, ({ query: { filters = {}, ...paging } }) => {
        const found = search.page({ kind: 'plate', filters }, paging);
        return { ...found, items: found.items.map(cards.ofPlate) };
      }),
      route(searchEndpoints.carCounts, ({ query: { filters = {} } }) =>
        search.counts({ kind: 'car', filters }),
      ),
      route(searchEndpoints.plateCounts, ({ query: { filters = {} } }) =>
        search.counts({ kind: 'plate', filters }),
      ),
    ],

    on: {
      adChanged({ before, after }) {
        if (after?.status === 'active') {
          tables[after.kind].list([{ ...after, sellerType: users.get(after.sellerId).sellerType }]);
        } else if (before?.status === 'active') tables[before.kind].unlist(before.num);
      },

      userChanged({ before, after: { id, sellerType } }) {
        if (before.sellerType === sellerType) return;
        const ads = db.all<AdRow>(`SELECT * FROM ads WHERE sellerId = ? AND status = 'active'`, id);
        for (const kind of adKinds) {
          tables[kind].list(ads.filter(ad => ad.kind === kind).map(ad => ({ ...ad, sellerType })));
        }
      },
    },
  };
}
