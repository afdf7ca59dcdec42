import { searchEndpoints } from '@sikka/contract/search';
import type { AdRow } from '../ads/adRow';
import type { Context, Feature } from '../feature';
import { route } from '../http/route';
import { createMarkets } from './markets';
import { createSearch } from './search';
import { createTables } from './tables';

export function searchFeature(context: Context): Feature {
  const { db, cards, users } = context;
  const markets = createMarkets(context);
  const tables = { car: createTables(db, markets.car), plate: createTables(db, markets.plate) };
  const search = createSearch(context);

  function follow(before?: AdRow, after?: AdRow) {
    if (before?.status === 'active') tables[before.kind].remove(before.num);
    if (after?.status === 'active') {
      tables[after.kind].add({ ...after, sellerType: users.get(after.sellerId).sellerType });
    }
  }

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
      adChanged: ({ before, after }) => follow(before, after),
      userChanged({ before, after }) {
        if (before.sellerType === after.sellerType) return;
        db.all<AdRow>(
          `SELECT * FROM ads WHERE sellerId = ? AND status = 'active'`,
          after.id,
        ).forEach(ad => follow(ad, ad));
      },
    },
  };
}
