import type { AdCard } from '@sikka/contract/ads';
import { dotted, type Format } from '../../i18n/format';

/** The texts that identify a comparable ad. `label` joins them for a screen reader. */
export function describeComparable(ad: AdCard, format: Format) {
  const title = format.title(ad);
  const price = format.aed(ad.priceAed);
  const details =
    ad.kind === 'car'
      ? dotted(format.km(ad.mileageKm), format.label('regionalSpecs', ad.regionalSpecs))
      : format.ago(ad.publishedAt);
  return { title, details, price, label: `${title}, ${details}, ${price}` };
}
