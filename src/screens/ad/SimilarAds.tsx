import type { AdCard } from '@sikka/contract/ads';
import { useDeferredValue } from 'react';
import { AdShelf } from '../../components/ad/AdTile';
import { Section } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { useSimilarAdsQuery } from '../../store/api/similarAds';

/** Optional content at the end of the page, so it has no loading, empty or error state. */
export function SimilarAds({ ad }: { ad: AdCard }) {
  const { t } = useWords();
  // Deferred, so that mounting the tiles does not delay the rest of the ad or block a tap.
  const similarAds = useDeferredValue(useSimilarAdsQuery({ id: ad.id }).currentData?.items);
  if (!similarAds?.length) return null;
  return (
    <Section title={t(`ad.similar.${ad.kind}`)}>
      <AdShelf ads={similarAds} />
    </Section>
  );
}
