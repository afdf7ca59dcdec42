import type { Search } from '@sikka/contract/filters';
import { searchEndpoints } from '@sikka/contract/search';
import type { Context, Feature } from '../feature';
import { route } from '../http/route';
import type { Paging } from './page';
import { maintainIndex } from './upkeep';

export function searchFeature(context: Context): Feature {
  const { cards, search } = context;

  function findAds(query: Search & Paging) {
    const page = search.page(query, query);
    return { ...page, items: cards.rowsByNums(page.items) };
  }

  return {
    listeners: maintainIndex(context),

    routes: [
      route(searchEndpoints.cars, ({ query: { filters = {}, ...paging } }) => {
        const page = findAds({ kind: 'car', filters, ...paging });
        return { ...page, items: page.items.map(cards.ofCar) };
      }),
      route(searchEndpoints.plates, ({ query: { filters = {}, ...paging } }) => {
        const page = findAds({ kind: 'plate', filters, ...paging });
        return { ...page, items: page.items.map(cards.ofPlate) };
      }),
      route(searchEndpoints.carCounts, ({ query: { filters = {} } }) =>
        search.counts({ kind: 'car', filters }),
      ),
      route(searchEndpoints.generationCounts, ({ query: { filters = {} } }) => {
        const ids = filters.generations ?? [];
        const counts = search.countSubsets(
          // With `models`, the other chosen models would count towards each generation.
          { kind: 'car', filters: { ...filters, models: [], generations: [] } },
          ids.map(id => ({ kind: 'car', filters: { generations: [id] } })),
        );
        return Object.fromEntries(ids.map((id, index) => [id, counts[index] ?? 0]));
      }),
      route(searchEndpoints.plateCounts, ({ query: { filters = {} } }) =>
        search.counts({ kind: 'plate', filters }),
      ),
    ],
  };
}
