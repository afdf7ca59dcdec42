import type { AdKind } from '@sikka/contract/adFields';
import { priceAed as priceSchema } from '@sikka/contract/fields';
import { priceSubject, ratePrice, type PriceRange } from '@sikka/contract/prices';
import { skipToken } from '@reduxjs/toolkit/query';
import { PriceGauge } from '../../components/price/PriceGauge';
import { PriceTag } from '../../components/price/PriceTag';
import { TypicalRange } from '../../components/price/TypicalRange';
import { Card, Column, Row, Text } from '../../components/ui';
import { useDebounced } from '../../hooks/useDebounced';
import { dotted, useWords } from '../../i18n/format';
import { usePriceEstimateQuery } from '../../store/api/prices';
import { useAdForm } from './adForm';

const TYPING_DEBOUNCE_MS = 500;

interface RatingPreviewProps {
  kind: AdKind;
  priceAed: number;
  range: PriceRange;
}

/** What buyers will see at this price. A plate has no rating, only the caution. */
function RatingPreview({ kind, priceAed, range }: RatingPreviewProps) {
  const { t, format } = useWords();
  const rating = ratePrice(priceAed, range);
  if (kind === 'plate' && rating !== 'tooLow') return null;
  return (
    <Column gap="sm" aria-live="polite">
      {rating !== 'tooLow' && <PriceGauge priceAed={priceAed} range={range} />}
      <Row accessible>
        <PriceTag rating={rating} />
        <Text variant="caption" color="muted">
          {t(`price.sellerAdvice.${rating}`, { amount: format.aed(range.highAed) })}
        </Text>
      </Row>
    </Column>
  );
}

/** The typical range for the ad in the form, and the rating that its price would get. */
export function PriceAdvice({ kind }: { kind: AdKind }) {
  const { t } = useWords();
  const values = useAdForm().watch();
  const mileageKm = useDebounced(values.mileageKm, TYPING_DEBOUNCE_MS);
  const priceAed = priceSchema.safeParse(useDebounced(values.priceAed, TYPING_DEBOUNCE_MS)).data;
  const subject = priceSubject.safeParse({ ...values, kind, mileageKm }).data;
  // `data` keeps the previous estimate during a request, so the form does not jump.
  const { data: estimate, isError } = usePriceEstimateQuery(subject ? { subject } : skipToken);
  if (!subject || isError || !estimate?.typicalAed || !estimate.range) return null;

  return (
    <Card gap="sm">
      <TypicalRange typicalAed={estimate.typicalAed} range={estimate.range} />
      <Text variant="caption" color="muted">
        {dotted(
          t(`price.similar.${kind}`, { count: estimate.comparableCount }),
          t('price.sellers', { count: estimate.sellerCount }),
        )}
      </Text>
      {estimate.isRough && (
        <Text variant="caption" color="muted">
          {t('price.rough')}
        </Text>
      )}
      {!!priceAed && !estimate.isRough && (
        <RatingPreview kind={kind} priceAed={priceAed} range={estimate.range} />
      )}
    </Card>
  );
}
