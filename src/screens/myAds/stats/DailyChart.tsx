import type { DailyCounts, Metric } from '@sikka/contract/adStats';
import { clamp } from '@sikka/contract/numbers';
import { useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { Column, Row, Text } from '../../../components/ui';
import { useWidth } from '../../../hooks/useWidth';
import { useWords } from '../../../i18n/format';
import { themedStyles, useTheme } from '../../../theme';

const PLOT_HEIGHT = 140;
const MIN_BAR_HEIGHT = 2;
/** Keeps a single chat from drawing a full-height bar. */
const MIN_AXIS_MAX = 4;

/** One bar per day. Touching or dragging selects a day and shows its count. */
export function DailyChart({ days, metric }: { days: DailyCounts[]; metric: Metric }) {
  const { t, format } = useWords();
  const { rtl } = useTheme();
  const styles = useStyles();
  const [plotWidth, onLayout] = useWidth();
  const lastIndex = days.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(lastIndex);
  const axisMax = Math.max(MIN_AXIS_MAX, ...days.map(day => day[metric]));
  const dayLabels = days.map((day, index) =>
    index === lastIndex ? t('myAds.today') : format.date(day.date),
  );
  const selectedCount = format.number(days[selectedIndex]?.[metric]);

  const selectDay = (index: number) => setSelectedIndex(clamp(index, { min: 0, max: lastIndex }));

  function selectTouchedDay({ nativeEvent }: GestureResponderEvent) {
    if (!plotWidth) return;
    const indexFromLeft = Math.floor((nativeEvent.locationX / plotWidth) * days.length);
    selectDay(rtl ? lastIndex - indexFromLeft : indexFromLeft);
  }

  return (
    <Column gap="xs">
      <Row aria-hidden justify="center" align="baseline">
        <Text variant="display" color="accent">
          {selectedCount}
        </Text>
        <Text variant="small" color="muted">
          {dayLabels[selectedIndex]}
        </Text>
      </Row>
      <Text aria-hidden variant="caption" color="muted">
        {format.number(axisMax)}
      </Text>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('myAds.chartNamed', { metric: t(`myAds.metrics.${metric}`) })}
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={selectedIndex}
        aria-valuetext={`${dayLabels[selectedIndex]}: ${selectedCount}`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          selectDay(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onLayout={onLayout}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectTouchedDay}
        onResponderMove={selectTouchedDay}
        style={styles.plot}
      >
        {days.map((day, index) => (
          <View
            key={day.date}
            style={[
              styles.bar,
              index === selectedIndex && styles.selectedBar,
              { height: `${(day[metric] / axisMax) * 100}%` },
            ]}
          />
        ))}
      </View>
      <Row aria-hidden justify="space-between">
        {[dayLabels[0], dayLabels[lastIndex]].map(label => (
          <Text key={label} variant="caption" color="muted">
            {label}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = themedStyles(colors => ({
  plot: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 2,
    height: PLOT_HEIGHT,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    // `locationX` is relative to the touched view, which must be the plot and not a bar.
    pointerEvents: 'box-only',
  },
  bar: {
    flex: 1,
    minHeight: MIN_BAR_HEIGHT,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.accent,
    opacity: 0.45,
  },
  selectedBar: { opacity: 1 },
}));
