import type { Search } from '@sikka/contract/filters';
import { searchEndpoints } from '@sikka/contract/search';
import type { Context, Feature } from '../feature';
import { route } from '../http/route';
import { createAsyncSearch } from './asyncSearch';
import type { Paging } from './page';
import { keepSearchInStep } from './upkeep';

export function searchFeature(context: Context): Feature {
  const { cards } = context;
  const search = createAsyncSearch(context);

  async function findAds(query: Search & Paging) {
    const page = await search.page(query);
    // An ad can be hidden or paused while a worker runs the query.
    return { ...page, items: cards.rowsByNums(page.items).filter(ad => ad.status === 'active') };
  }

  return {
    on: keepSearchInStep(context),
    stop: search.stopWorkers,

    routes: [
      route(searchEndpoints.cars, async ({ query: { filters = {}, ...paging } }) => {
        const page = await findAds({ kind: 'car', filters, ...paging });
        return { ...page, items: page.items.map(cards.ofCar) };
      }),
      route(searchEndpoints.plates, async ({ query: { filters = {}, ...paging } }) => {
        const page = await findAds({ kind: 'plate', filters, ...paging });
        return { ...page, items: page.items.map(cards.ofPlate) };
      }),
      route(searchEndpoints.carCounts, ({ query: { filters = {} } }) =>
        search.counts({ kind: 'car', filters }),
      ),
      route(searchEndpoints.generationCounts, async ({ query: { filters = {} } }) => {
        const totals = new Map<string, number>();
        for (const id of new Set(filters.generations)) {
          totals.set(
            id,
            await search.count({ kind: 'car', filters: { ...filters, generations: [id] } }),
          );
        }
        return Object.fromEntries(totals);
      }),
      route(searchEndpoints.plateCounts, ({ query: { filters = {} } }) =>
        search.counts({ kind: 'plate', filters }),
      ),
    ],
  };
}
