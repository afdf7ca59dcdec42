import type { Ad } from '@sikka/contract/ads';
import { CarDetails } from '../../components/ad/AdFacts';
import { PriceGuideSection } from '../../components/price/PriceGuideSection';
import { PriceHistory } from '../../components/price/PriceHistory';
import { Description } from './Description';
import { SellerCard } from './SellerCard';
import { SimilarAds } from './SimilarAds';
import { TrimSpecs } from './TrimSpecs';

/** The parts of an ad that its card does not hold. */
export const AdBody = ({ ad }: { ad: Ad }) => (
  <>
    <Description ad={ad} />
    <SellerCard ad={ad} />
    <PriceGuideSection ad={ad} />
    <PriceHistory ad={ad} />
    {ad.kind === 'car' && <CarDetails ad={ad} />}
    {ad.kind === 'car' && !!ad.trimId && <TrimSpecs id={ad.trimId} />}
    <SimilarAds ad={ad} />
  </>
);
