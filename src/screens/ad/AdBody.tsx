import type { Ad } from '@sikka/contract/ads';
import { memo, useDeferredValue } from 'react';
import { CarDetails } from '../../components/ad/AdFacts';
import { PriceGuideSection } from '../../components/price/PriceGuideSection';
import { PriceHistory } from '../../components/price/PriceHistory';
import { Description } from './Description';
import { LastConfirmed } from './LastConfirmed';
import { MatchingPlates } from './MatchingPlates';
import { SellerCard } from './SellerCard';
import { SimilarAds } from './SimilarAds';
import { TrimSpecs } from './TrimSpecs';

const OffscreenSections = memo(({ ad }: { ad: Ad }) => (
  <>
    <PriceGuideSection ad={ad} />
    <PriceHistory ad={ad} />
    {ad.kind === 'car' && <CarDetails ad={ad} />}
    {ad.kind === 'car' && !!ad.trimId && <TrimSpecs id={ad.trimId} />}
    {ad.kind === 'car' && <MatchingPlates car={ad} />}
    <SimilarAds ad={ad} />
  </>
));

function DeferredSections({ ad }: { ad: Ad }) {
  // Null in the first render, so that the sections below the fold mount in a background render.
  const deferredAd = useDeferredValue<Ad | null>(ad, null);
  return deferredAd && <OffscreenSections ad={deferredAd} />;
}

/** What an ad has beyond its card. Memoised, because scrolling re-renders `AdScreen`. */
export const AdBody = memo(({ ad }: { ad: Ad }) => (
  <>
    <LastConfirmed ad={ad} />
    <Description ad={ad} />
    <SellerCard ad={ad} />
    <DeferredSections ad={ad} />
  </>
));
