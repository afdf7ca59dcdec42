import type { Counts } from '@sikka/contract/search';
import { memo } from 'react';
import { View } from 'react-native';
import { themedStyles, TOUCH_TARGET } from '../../../theme';
import { KNOB, type Range } from './RangeSlider';

const HEIGHT = 64;
const LOWEST_BAR = 3;

/** How many ads ask each price. A bar stands between two stops of the slider below it. */
export const PriceHistogram = memo(
  ({ bands, from = 0, to = Infinity }: Range & { bands: Counts['prices'] }) => {
    const styles = useStyles();
    const most = Math.max(...bands.map(band => band.count));
    return (
      <View aria-hidden style={styles.chart}>
        {bands.map(band => (
          <View
            key={band.from}
            style={[
              styles.bar,
              band.to > from && band.from < to && styles.within,
              { height: band.count && Math.max((band.count / most) * HEIGHT, LOWEST_BAR) },
            ]}
          />
        ))}
      </View>
    );
  },
);

const useStyles = themedStyles(colors => ({
  chart: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    height: HEIGHT,
    marginHorizontal: KNOB / 2,
    marginBottom: 3 - TOUCH_TARGET / 2,
  },
  bar: {
    flex: 1,
    marginHorizontal: 1,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.border,
  },
  within: { backgroundColor: colors.accent, opacity: 0.45 },
}));
