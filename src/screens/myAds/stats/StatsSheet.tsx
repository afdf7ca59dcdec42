import { metrics, type DailyStats, type Metric } from '@sikka/contract/adStats';
import { useState } from 'react';
import {
  Column,
  Loaded,
  Segmented,
  Sheet,
  Skeleton,
  Text,
  type Query,
} from '../../../components/ui';
import { useWords } from '../../../i18n/format';
import { DailyChart } from './DailyChart';

interface Props {
  title: string;
  query: Query<DailyStats>;
  initialMetric?: Metric;
  onClose(): void;
}

export function StatsSheet({ title, query, initialMetric = 'views', onClose }: Props) {
  const { t, format } = useWords();
  const [metric, setMetric] = useState(initialMetric);
  return (
    <Sheet title={title} onClose={onClose}>
      <Column gap="sm">
        <Text variant="small" color="muted">
          {t('myAds.period')}
        </Text>
        <Segmented<Metric>
          label={t('myAds.period')}
          options={metrics}
          labelOf={option => t(`myAds.metrics.${option}`)}
          getDetail={option => format.number(query.currentData?.totals[option])}
          value={metric}
          onChange={setMetric}
        />
      </Column>
      <Loaded query={query} skeleton={<Skeleton heights={[220]} />}>
        {({ days }) => <DailyChart days={days} metric={metric} />}
      </Loaded>
      <Text variant="caption" color="muted">
        {t(`myAds.metricNotes.${metric}`)}
      </Text>
    </Sheet>
  );
}
