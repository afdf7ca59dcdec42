import type { Trim } from '@sikka/contract/catalogue';
import { View, type ViewStyle } from 'react-native';
import { carGeometry } from '../../components/catalogue/carGeometry';
import { FrontView, SideView } from '../../components/catalogue/CarOutline';
import { useTrimWords, type Figure } from '../../components/catalogue/useTrimWords';
import { Card, Column, Directed, Row, Text } from '../../components/ui';
import { useWidth } from '../../hooks/useWidth';
import { useWords } from '../../i18n/format';
import { space, themedStyles } from '../../theme';

const LONGEST_DRAWING = 290;
const TICK = 9;

interface MeasureProps {
  trim: Trim;
  figure: Figure;
  /** Where the measure lies: a width, or for an upright one a height. */
  span: ViewStyle;
}

/** A dimension line with a tick at each end, and its figure. */
function Measure({ trim, figure, span }: MeasureProps) {
  const { t } = useWords();
  const words = useTrimWords();
  const styles = useStyles();
  const upright = 'height' in span;
  return (
    <View accessible style={[upright && styles.beside, span]}>
      <View style={upright ? styles.uprightEnds : styles.levelEnds}>
        <View style={styles.line} />
      </View>
      <Text variant="caption" color="muted" align="center">
        {t(`catalogue.figures.${figure}`)}
        {upright ? '\n' : '  '}
        <Text variant="label">{words.figure(trim, figure)}</Text>
      </Text>
    </View>
  );
}

/** The car from the side and the front, in its true proportions, with its four sizes. */
export function Dimensions({ trim }: { trim: Trim }) {
  const [room, onLayout] = useWidth(LONGEST_DRAWING);
  const car = carGeometry(trim, Math.min(room, LONGEST_DRAWING));
  return (
    <Card>
      <Column align="center" onLayout={onLayout}>
        <Directed style={{ width: car.length, gap: space.sm }}>
          <SideView car={car} />
          <Row gap="none">
            <View style={{ width: car.frontAxle }} />
            <Measure
              trim={trim}
              figure="wheelbaseMm"
              span={{ width: car.rearAxle - car.frontAxle }}
            />
          </Row>
          <Measure trim={trim} figure="lengthMm" span={{ width: car.length }} />
          <Row gap="md" align="flex-start" justify="center" style={useStyles().front}>
            <Column gap="sm">
              <FrontView car={car} />
              <Measure trim={trim} figure="widthMm" span={{ width: car.width }} />
            </Column>
            <Measure trim={trim} figure="heightMm" span={{ height: car.height }} />
          </Row>
        </Directed>
      </Column>
    </Card>
  );
}

const useStyles = themedStyles(colors => {
  const ends = { justifyContent: 'center', borderColor: colors.outline } as const;
  return {
    front: { marginTop: space.sm },
    beside: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    levelEnds: { ...ends, height: TICK, borderLeftWidth: 1, borderRightWidth: 1 },
    uprightEnds: {
      ...ends,
      flexDirection: 'row',
      alignSelf: 'stretch',
      width: TICK,
      borderTopWidth: 1,
      borderBottomWidth: 1,
    },
    line: { flexBasis: 1, backgroundColor: colors.outline },
  };
});
