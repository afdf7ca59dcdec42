import { metrics, type DailyStats, type Metric } from '@sikka/contract/adStats';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Icon, Row, Tap, Text, type Query } from '../../../components/ui';
import { useWords } from '../../../i18n/format';
import { space, TOUCH_TARGET, useIsNarrow } from '../../../theme';
import { metricIcons } from './metricIcons';
import { StatsSheet } from './StatsSheet';

/** The recent totals of all the seller's ads. Each metric opens its chart. */
export function SellerStats({ query }: { query: Query<DailyStats> }) {
  const { t, format } = useWords();
  const isNarrow = useIsNarrow();
  const [openMetric, setOpenMetric] = useState<Metric>();

  return (
    <Card flush>
      <Tap
        wide
        label={t('myAds.period')}
        onPress={() => setOpenMetric('views')}
        style={styles.caption}
      >
        <Text variant="label">{t('myAds.period')}</Text>
        <Icon name="poll" size={18} color="accent" />
      </Tap>
      <Row wrap={isNarrow} gap="none">
        {metrics.map(metric => {
          const name = t(`myAds.metrics.${metric}`);
          const total = format.number(query.currentData?.totals[metric]);
          return (
            <Tap
              key={metric}
              label={`${name}: ${total}`}
              onPress={() => setOpenMetric(metric)}
              style={[styles.metric, isNarrow ? styles.halfWidth : styles.equalWidth]}
            >
              <Icon name={metricIcons[metric]} size={16} color="muted" />
              <Text variant="title" color="accent" numberOfLines={1} adjustsFontSizeToFit>
                {total}
              </Text>
              <Text variant="caption" color="muted" numberOfLines={1}>
                {name}
              </Text>
            </Tap>
          );
        })}
      </Row>
      {openMetric && (
        <StatsSheet
          title={t('myAds.allAds')}
          query={query}
          initialMetric={openMetric}
          onClose={() => setOpenMetric(undefined)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.lg,
  },
  metric: { alignItems: 'center', paddingBottom: space.md },
  equalWidth: { flex: 1 },
  halfWidth: { width: '50%' },
});
