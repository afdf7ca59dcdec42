import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useWords } from '../../i18n/format';
import { space, themedStyles, typeScale } from '../../theme';
import { Text } from '../ui';
import type { PlotAxis } from './plotAxis';

const PLOT_HEIGHT = 190;
const LABEL_WIDTH = 56;
/** The most Arabic labels that fit side by side on a screen 320 wide. */
const MAX_MILEAGE_LABELS = 4;
const LABEL_HEIGHT = typeScale.caption.lineHeight;

function AxisLabel({ text, align }: { text: string; align?: 'center' }) {
  return (
    <Text
      variant="caption"
      color="muted"
      align={align}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.2}
    >
      {text}
    </Text>
  );
}

interface Props {
  priceAxis: PlotAxis;
  mileageAxis: PlotAxis;
}

/** Gridlines and axis labels. Children are positioned by the axes' offsets. */
export function PlotFrame({ priceAxis, mileageAxis, children }: PropsWithChildren<Props>) {
  const { t } = useWords();
  const styles = useStyles();
  const labelStride = Math.ceil(mileageAxis.ticks.length / MAX_MILEAGE_LABELS);
  const mileageTicks = mileageAxis.ticks.filter((_tick, index) => index % labelStride === 0);

  function formatTick(value: number) {
    if (value >= 1_000_000) return t('price.plot.millions', { value: value / 1_000_000 });
    return value >= 1000 ? t('price.plot.thousands', { value: value / 1000 }) : String(value);
  }

  return (
    <View role="group" aria-label={t('price.plot.title')}>
      <View aria-hidden>
        <AxisLabel text={t('price.plot.priceUnit')} />
      </View>
      <View style={styles.area}>
        {priceAxis.ticks.map(tick => (
          <View
            key={tick}
            aria-hidden
            style={[styles.gridline, { bottom: priceAxis.getOffset(tick) }]}
          >
            <View style={styles.priceLabel}>
              <AxisLabel text={formatTick(tick)} />
            </View>
          </View>
        ))}
        {mileageTicks.map(tick => (
          <View
            key={tick}
            aria-hidden
            style={[styles.mileageLabel, { start: mileageAxis.getOffset(tick) }]}
          >
            <AxisLabel text={formatTick(tick)} align="center" />
          </View>
        ))}
        {children}
      </View>
      <View aria-hidden>
        <AxisLabel text={t('price.plot.mileageUnit')} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  area: {
    height: PLOT_HEIGHT,
    marginStart: LABEL_WIDTH,
    marginEnd: space.lg,
    marginVertical: space.md,
  },
  gridline: { position: 'absolute', start: 0, end: 0, height: 1, backgroundColor: colors.border },
  priceLabel: {
    position: 'absolute',
    top: -LABEL_HEIGHT,
    start: -LABEL_WIDTH,
    width: LABEL_WIDTH,
    height: 2 * LABEL_HEIGHT,
    justifyContent: 'center',
  },
  mileageLabel: {
    position: 'absolute',
    top: PLOT_HEIGHT + space.md,
    width: LABEL_WIDTH,
    marginStart: -LABEL_WIDTH / 2,
  },
}));
