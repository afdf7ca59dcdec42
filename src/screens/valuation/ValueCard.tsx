import type { Search } from '@sikka/contract/filters';
import type { PriceEstimate } from '@sikka/contract/prices';
import { SaveAlertButton } from '../../components/saved/SaveAlertButton';
import { Card, Column, Divider, Notice, Text } from '../../components/ui';
import { dotted, useWords } from '../../i18n/format';

interface Props {
  estimate: PriceEstimate;
  /** Offered as an alert when there is no value. */
  search: Search;
  /** What the value assumes, such as the mileage. */
  detail?: string;
}

export function ValueCard({ estimate, search, detail }: Props) {
  const { t, format } = useWords();
  const { typicalAed, range, isRough } = estimate;
  if (!typicalAed || !range) {
    return (
      <Card gap="md">
        <Column gap="xs">
          <Text variant="heading">{t('valuation.tooFewAds')}</Text>
          <Text variant="small" color="muted">
            {t(`valuation.alertOffer.${search.kind}`)}
          </Text>
        </Column>
        <SaveAlertButton worded search={search} />
      </Card>
    );
  }

  const bounds = { low: format.number(range.lowAed), high: format.number(range.highAed) };
  return (
    <Card gap="md">
      <Column accessible aria-live="polite">
        <Text variant="small" color="muted">
          {dotted(t('price.typicalPrice'), detail)}
        </Text>
        <Text variant="display" color="accent">
          {format.aed(typicalAed)}
        </Text>
      </Column>
      <Divider />
      <Column accessible>
        <Text variant="strong">{t('price.range', bounds)}</Text>
        <Text variant="small" color="muted">
          {t(`valuation.rangeMeaning.${search.kind}`)}
        </Text>
      </Column>
      {isRough && <Notice tone="neutral" text={t('price.rough')} />}
    </Card>
  );
}
