import type { Context } from '../feature';
import type { AdRow } from './adRow';

/**
 * Calls `changeAd` for each of `ids`, in batches between which other requests are served. Skips the
 * ads that are not the seller's, and those for which `changeAd` returns false.
 */
export async function changeOwnAds(
  { ads, jobs }: Context,
  sellerId: string,
  ids: string[],
  changeAd: (ad: AdRow) => boolean,
) {
  const skippedIds: string[] = [];
  await jobs.runForEach('change ads in bulk', new Set(ids), id => {
    const ad = ads.find(id);
    const isChanged = ad?.sellerId === sellerId && changeAd(ad);
    if (!isChanged) skippedIds.push(id);
  });
  return { skippedIds };
}
