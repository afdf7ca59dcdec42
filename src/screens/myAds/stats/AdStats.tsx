import { metrics } from '@sikka/contract/adStats';
import type { MyAd } from '@sikka/contract/myAds';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Row, Tap, Text } from '../../../components/ui';
import { useWords } from '../../../i18n/format';
import { POLLED } from '../../../store/api/api';
import { myAdsApi } from '../../../store/api/myAds';
import { space, TOUCH_TARGET, useIsNarrow } from '../../../theme';
import { metricIcons } from './metricIcons';
import { StatsSheet } from './StatsSheet';

function AdStatsSheet({ ad, onClose }: { ad: MyAd; onClose(): void }) {
  const { format } = useWords();
  const query = myAdsApi.useAdStatsQuery({ id: ad.id }, POLLED);
  return <StatsSheet title={format.title(ad)} query={query} onClose={onClose} />;
}

/** An ad's lifetime totals, as a button that opens its chart. */
export function AdStats({ ad }: { ad: MyAd }) {
  const { t, format } = useWords();
  const isNarrow = useIsNarrow();
  const [isOpen, setIsOpen] = useState(false);
  const totalsHint = metrics
    .map(metric => `${t(`myAds.metrics.${metric}`)}: ${ad.totals[metric]}`)
    .join(', ');

  return (
    <>
      <Tap
        wide
        label={t('myAds.statsNamed', { name: format.title(ad) })}
        accessibilityHint={totalsHint}
        onPress={() => setIsOpen(true)}
        style={styles.totals}
      >
        {metrics.map(metric => (
          <Row key={metric} gap="xs">
            <Icon name={metricIcons[metric]} size={16} color="muted" />
            <Text variant="caption" weight="semibold">
              {format.number(ad.totals[metric])}
            </Text>
          </Row>
        ))}
        {!isNarrow && <Icon name="poll" size={18} color="accent" />}
      </Tap>
      {isOpen && <AdStatsSheet ad={ad} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.sm,
    minHeight: TOUCH_TARGET,
  },
});
