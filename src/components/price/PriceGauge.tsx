import { clamp } from '@sikka/contract/numbers';
import type { PriceRange } from '@sikka/contract/prices';
import { View } from 'react-native';
import { radius, themedStyles } from '../../theme';
import { Row } from '../ui';

const MARKER_SIZE = 16;
/** Keeps the marker on the track when the price is off the scale. */
const FRACTION_BOUNDS = { min: 0.03, max: 0.97 };

/** A track in thirds (below, within and above `range`) with a marker at `priceAed`. */
export function PriceGauge({ priceAed, range }: { priceAed: number; range: PriceRange }) {
  const styles = useStyles();
  const rangeWidthAed = Math.max(1, range.highAed - range.lowAed);
  const fraction = (1 + (priceAed - range.lowAed) / rangeWidthAed) / 3;
  const percent = 100 * clamp(fraction, FRACTION_BOUNDS);
  return (
    <View aria-hidden style={styles.gauge}>
      <Row gap="none" align="stretch" style={styles.track}>
        <View style={styles.below} />
        <View style={styles.within} />
        <View style={styles.above} />
      </Row>
      <View style={[styles.marker, { start: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  gauge: { height: MARKER_SIZE, justifyContent: 'center' },
  track: { height: 6, overflow: 'hidden', borderRadius: radius.full },
  below: { flex: 1, backgroundColor: colors.good },
  within: { flex: 1, backgroundColor: colors.outline, opacity: 0.5 },
  above: { flex: 1, backgroundColor: colors.star },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginStart: -MARKER_SIZE / 2,
    borderWidth: 3,
    borderRadius: radius.full,
    borderColor: colors.text,
    backgroundColor: colors.card,
  },
}));
