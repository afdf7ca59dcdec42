import type { AdCard } from '@sikka/contract/ads';
import { StyleSheet } from 'react-native';
import { useOnline } from '../../hooks/store';
import { useWords } from '../../i18n/format';
import { space } from '../../theme';
import { Button, Column, Notice, RowGroup, Section, Text } from '../ui';
import { ComparablesRow } from './ComparablesRow';
import { PricePlot } from './PricePlot';
import { TypicalRange } from './TypicalRange';
import { usePriceGuide } from './usePriceGuide';

/** The evidence for an ad's typical price. Renders nothing with too few comparables. */
export function PriceGuideSection({ ad }: { ad: AdCard }) {
  const { t } = useWords();
  const isOnline = useOnline();
  // `PriceSummary` mounts earlier, and has already requested the guide.
  const { currentData: guide, isError, refetch } = usePriceGuide(ad, { refetchOnMount: false });

  // Offline, the screen already has a banner, and the query is retried on reconnection.
  if (!guide && isError && isOnline) {
    return (
      <Notice tone="neutral" text={t('price.loadFailed')}>
        <Button
          small
          look="plain"
          label={t('common.retry')}
          onPress={refetch}
          style={styles.retry}
        />
      </Notice>
    );
  }
  if (!guide?.typicalAed || !guide.range) return null;

  return (
    <Section title={t('price.guide')}>
      <RowGroup>
        <Column gap="sm" style={styles.block}>
          <TypicalRange typicalAed={guide.typicalAed} range={guide.range} />
          <Text variant="caption" color="muted">
            {ad.kind === 'car'
              ? t(guide.isRough ? 'price.rough' : 'price.carMethod')
              : t('price.plateMethod')}
          </Text>
        </Column>
        {ad.kind === 'car' && (
          <Column style={styles.block}>
            <PricePlot
              ad={ad}
              comparables={guide.comparables.filter(card => card.kind === 'car')}
              range={guide.range}
            />
          </Column>
        )}
        <ComparablesRow kind={ad.kind} guide={guide} />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  block: { padding: space.lg },
  retry: { alignSelf: 'flex-start' },
});
