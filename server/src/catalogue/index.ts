import { adsOf, catalogueEndpoints } from '@sikka/contract/catalogue';
import { catalogueSpecEndpoints } from '@sikka/contract/catalogueSpecs';
import { notFound } from '../core/errors';
import type { Context, Feature } from '../feature';
import { route, type Route } from '../http/route';
import { describeCar } from './describeCar';
import { filterMakes } from './filterMakes';
import { findBySpecs } from './findBySpecs';
import { createTrims } from './trims';

export function catalogueFeature(context: Context): Feature {
  const { catalogue, search } = context;
  const trims = createTrims(context);

  /** The catalogue's own routes show an import as soon as its command has finished. */
  const withLatestNames = (baseRoute: Route): Route => ({
    ...baseRoute,
    handle: call => catalogue.reloadIfOutdated().then(() => baseRoute.handle(call)),
  });

  return {
    routes: [
      route(catalogueEndpoints.makes, ({ query: { filters } }) => ({
        items: filters ? filterMakes(catalogue.makes(), filters) : catalogue.makes(),
      })),
      route(catalogueEndpoints.resolve, ({ query }) => describeCar(catalogue, trims, query.q)),
      route(catalogueEndpoints.trims, ({ query }) => trims.list(query)),
      route(catalogueEndpoints.bySpecs, ({ query }) => findBySpecs(context, query)),

      route(catalogueSpecEndpoints.get, ({ query }) => {
        const car = { trimName: null, generationId: null, trimId: null, year: null, ...query };
        return catalogue.deriveSpecs({ ...car, ...catalogue.identify(car) });
      }),

      route(catalogueEndpoints.trim, ({ params }) => {
        const trim = trims.find(params.id);
        if (!trim) throw notFound('trim');
        return trim;
      }),

      route(catalogueEndpoints.onSale, ({ params }) => {
        const generation = catalogue.findGeneration(params.id);
        if (!generation) throw notFound('generation');
        return search.priceRange(adsOf(generation));
      }),
    ].map(withLatestNames),
  };
}
