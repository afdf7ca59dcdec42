import { searchEndpoints } from '@sikka/contract/search';
import type { Context, Feature } from '../feature';
import { route } from '../http/route';
import { createSearch } from './search';
import { keepSearchInStep } from './upkeep';

export function searchFeature(context: Context): Feature {
  const { cards } = context;
  const search = createSearch(context);

  return {
    on: keepSearchInStep(context),

    routes: [
      route(searchEndpoints.cars, ({ query: { filters = {}, ...paging } }) => {
        const page = search.page({ kind: 'car', filters }, paging);
        return { ...page, items: cards.rowsByNums(page.items).map(cards.ofCar) };
      }),
      route(searchEndpoints.plates, ({ query: { filters = {}, ...paging } }) => {
        const page = search.page({ kind: 'plate', filters }, paging);
        return { ...page, items: cards.rowsByNums(page.items).map(cards.ofPlate) };
      }),
      route(searchEndpoints.carCounts, ({ query: { filters = {} } }) =>
        search.counts({ kind: 'car', filters }),
      ),
      route(searchEndpoints.generationCounts, ({ query: { filters = {} } }) => {
        const countIn = (id: string) =>
          search.count({ kind: 'car', filters: { ...filters, generations: [id] } });
        return Object.fromEntries([...new Set(filters.generations)].map(id => [id, countIn(id)]));
      }),
      route(searchEndpoints.plateCounts, ({ query: { filters = {} } }) =>
        search.counts({ kind: 'plate', filters }),
      ),
    ],
  };
}
