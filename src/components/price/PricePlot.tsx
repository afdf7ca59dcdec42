import type { CarCard } from '@sikka/contract/ads';
import type { PriceRange } from '@sikka/contract/prices';
import { sort } from 'd3-array';
import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';
import { useOpenAd } from '../../hooks/useOpenAd';
import { useWords } from '../../i18n/format';
import { radius, space, themedStyles, TOUCH_TARGET } from '../../theme';
import { Column, Row, Tap, Text } from '../ui';
import { describeComparable } from './describeComparable';
import { createPlotAxis } from './plotAxis';
import { PlotFrame } from './PlotFrame';

const POINT_SIZE = 14;
const PRICE_TICK_COUNT = 4;
const MILEAGE_TICK_COUNT = 3;

const getPrice = (car: CarCard) => car.priceAed ?? 0;
const getMileage = (car: CarCard) => car.mileageKm ?? 0;

function LegendItem({ label, symbol }: { label: string; symbol: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  return (
    <Row style={styles.legendItem}>
      <View style={[styles.legendSymbol, symbol]} />
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </Row>
  );
}

interface Props {
  ad: CarCard;
  comparables: CarCard[];
  range: PriceRange;
}

/** A scatter plot of price against mileage. Each comparable's point is a link to its ad. */
export function PricePlot({ ad, comparables, range }: Props) {
  const { t, format } = useWords();
  const styles = useStyles();
  const openAd = useOpenAd();
  const points = sort(comparables, getMileage);
  const allCars = [ad, ...comparables];
  const prices = [range.lowAed, range.highAed, ...allCars.map(getPrice)];
  const priceAxis = createPlotAxis(prices, PRICE_TICK_COUNT);
  const mileageAxis = createPlotAxis(allCars.map(getMileage), MILEAGE_TICK_COUNT);
  const getPosition = (car: CarCard) => ({
    start: mileageAxis.getOffset(getMileage(car)),
    bottom: priceAxis.getOffset(getPrice(car)),
  });
  const bandPosition = {
    bottom: priceAxis.getOffset(range.lowAed),
    height: priceAxis.getLength(range.highAed - range.lowAed),
  };

  return (
    <Column gap="md">
      <Column>
        <Text variant="label">{t('price.plot.title')}</Text>
        <Text variant="caption" color="muted">
          {t('price.plot.hint')}
        </Text>
      </Column>
      <PlotFrame priceAxis={priceAxis} mileageAxis={mileageAxis}>
        <View style={[styles.band, styles.typicalRange, bandPosition]} />
        {/* Thumb-sized targets lie under all the points, so none takes a tap on a neighbour. */}
        {points.map(car => (
          <Pressable
            key={car.id}
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={() => openAd(car)}
            style={({ pressed }) => [
              styles.touchTarget,
              getPosition(car),
              pressed && styles.pressed,
            ]}
          />
        ))}
        {points.map(car => (
          <Tap
            key={car.id}
            wide
            role="link"
            label={describeComparable(car, format).label}
            onPress={() => openAd(car)}
            // Otherwise VoiceOver taps the point's centre, which another point may cover.
            onAccessibilityTap={() => openAd(car)}
            style={[
              styles.point,
              car.year === ad.year ? styles.sameYear : styles.otherYear,
              getPosition(car),
            ]}
          />
        ))}
        <View style={[styles.point, styles.thisCar, getPosition(ad)]} />
      </PlotFrame>
      <Row wrap aria-hidden gap="xs">
        <LegendItem symbol={styles.thisCar} label={t('price.plot.thisCar')} />
        {points.some(car => car.year === ad.year) && (
          <LegendItem symbol={styles.sameYear} label={String(ad.year)} />
        )}
        {points.some(car => car.year !== ad.year) && (
          <LegendItem symbol={styles.otherYear} label={t('price.plot.otherYears')} />
        )}
        <LegendItem symbol={styles.typicalRange} label={t('price.typicalRange')} />
      </Row>
    </Column>
  );
}

/** A square whose centre, not its corner, lies at its `start` and `bottom` offsets. */
const createCenteredSquare = (size: number): ViewStyle => ({
  position: 'absolute',
  width: size,
  height: size,
  marginStart: -size / 2,
  marginBottom: -size / 2,
});

const useStyles = themedStyles(colors => ({
  band: { position: 'absolute', start: 0, end: 0 },
  touchTarget: { ...createCenteredSquare(TOUCH_TARGET), borderRadius: radius.full },
  pressed: { backgroundColor: colors.accent, opacity: 0.3 },
  point: createCenteredSquare(POINT_SIZE),
  typicalRange: { backgroundColor: colors.accent, opacity: 0.16 },
  sameYear: { borderRadius: radius.full, backgroundColor: colors.accent },
  otherYear: {
    borderWidth: 2,
    borderRadius: radius.full,
    borderColor: colors.accent,
    backgroundColor: colors.card,
  },
  thisCar: {
    borderRadius: 2,
    backgroundColor: colors.text,
    transform: [{ rotate: '45deg' }],
  },
  legendItem: { gap: 6, marginEnd: space.sm },
  legendSymbol: { width: 10, height: 10 },
}));
