import { createTrims } from '../../server/src/catalogue/trims';
import type { Market, SampleServer } from './types';

/** Links each car to the catalogue's trim of that name, as its seller would have in the sell flow. */
export function loadTrims(server: SampleServer, market: Market) {
  const trims = createTrims(server);
  server.db.transaction(() => {
    for (const { id } of market.ads) {
      const ad = server.ads.find(id);
      if (!ad?.makeName || !ad.modelName || !ad.year) continue;
      const { items } = trims.list({ make: ad.makeName, model: ad.modelName, year: ad.year });
      const trim = items.find(({ name }) => name === ad.trimName);
      if (trim) server.ads.update(ad, { trimId: trim.id });
    }
  });
}
