import type { AdCard } from '@sikka/contract/ads';
import type { Search } from '@sikka/contract/filters';
import type { Sort } from '@sikka/contract/search';
import { MAX_SIMILAR_ADS, similarAdEndpoints } from '@sikka/contract/similarAds';
import type { AdRow } from '../ads/adRow';
import type { Context, Feature } from '../feature';
import { route } from '../http/route';
import { listSimilarityTiers } from './tiers';

/** A similar ad costs from half to double the price. */
const MAX_PRICE_RATIO = 2;

export function similarAdsFeature(context: Context): Feature {
  const { ads, cards, search } = context;

  const searchPriceRange = (tier: Search, priceFrom: number, priceTo: number, sort: Sort) =>
    search.page({ ...tier, filters: { ...tier.filters, priceFrom, priceTo } }, { sort }).items;

  /** One page of the tier on each side of `priceAed`, merged by price difference. */
  function findNearestByPrice(tier: Search, priceAed: number) {
    const rows = cards.rowsByNums([
      ...searchPriceRange(tier, Math.ceil(priceAed / MAX_PRICE_RATIO), priceAed, 'priceDesc'),
      ...searchPriceRange(tier, priceAed + 1, priceAed * MAX_PRICE_RATIO, 'priceAsc'),
    ]);
    const getDifference = (row: Pick<AdRow, 'priceAed'>) =>
      Math.abs(Number(row.priceAed) - priceAed);
    return rows.sort((a, b) => getDifference(a) - getDifference(b));
  }

  function findSimilarAds(ad: AdRow) {
    if (ad.priceAed === null) return [];
    const similarAds: AdCard[] = [];
    for (const tier of listSimilarityTiers(ad)) {
      const excludedIds = [ad, ...similarAds].map(({ id }) => id);
      const rows = findNearestByPrice(tier, ad.priceAed).filter(
        ({ id }) => !excludedIds.includes(id),
      );
      similarAds.push(...rows.slice(0, MAX_SIMILAR_ADS - similarAds.length).map(cards.of));
      if (similarAds.length === MAX_SIMILAR_ADS) break;
    }
    return similarAds;
  }

  return {
    routes: [
      route(similarAdEndpoints.list, ({ params, user }) => ({
        items: findSimilarAds(ads.visible(params.id, user)),
      })),
    ],
  };
}
