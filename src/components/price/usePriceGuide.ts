import type { AdCard } from '@sikka/contract/ads';
import { usePriceGuideQuery } from '../../store/api/prices';

/** The guide of an active ad. */
export function usePriceGuide({ id, status }: AdCard, { refetchOnMount = true } = {}) {
  return usePriceGuideQuery(
    { id },
    { skip: status !== 'active', refetchOnMountOrArgChange: refetchOnMount },
  );
}
