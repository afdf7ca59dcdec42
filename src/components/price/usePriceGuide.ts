import type { AdCard } from '@sikka/contract/ads';
import { usePriceGuideQuery } from '../../store/api/prices';

/** The guide of an active ad. It is refetched on mount, like the ad, so their prices agree. */
export function usePriceGuide({ id, status }: AdCard) {
  return usePriceGuideQuery({ id }, { skip: status !== 'active', refetchOnMountOrArgChange: true });
}
