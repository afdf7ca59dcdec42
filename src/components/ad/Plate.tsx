import {
  PLATE,
  plateDrawing,
  type DrawnPlate,
  type PlateLabel,
} from '@sikka/contract/plateDrawing';
import { StyleSheet, Text, View } from 'react-native';
import { useWidth } from '../../hooks/useWidth';
import { useWords } from '../../i18n/format';
import { fonts } from '../../theme';
import { Directed } from '../ui';

const faces = { figures: fonts.plate, name: fonts.bold };
// Barlow's figures sit a little below the middle of their line.
const FIGURE_LIFT = 0.045;

function labelStyle({ x, y, size, face, fill }: PlateLabel, scale: number) {
  const lineHeight = size * 1.5;
  const lift = face === 'figures' ? size * FIGURE_LIFT : 0;
  return {
    left: (x - PLATE.width / 2) * scale,
    top: (y - lineHeight / 2 - lift) * scale,
    lineHeight: lineHeight * scale,
    fontSize: size * scale,
    fontFamily: faces[face],
    color: fill,
  };
}

/**
 * A plate in its emirate's layout, as wide as its parent. It is drawn with views rather than SVG,
 * whose text does not join Arabic letters on a phone.
 */
export function Plate({ plate }: { plate: DrawnPlate }) {
  const { format } = useWords();
  const [width, onLayout] = useWidth();
  const scale = width / PLATE.width;
  const { blocks, labels } = plateDrawing(plate);
  const borderRadius = PLATE.radius * scale;

  return (
    <Directed
      accessible
      role="img"
      aria-label={format.title({ ...plate, kind: 'plate' })}
      onLayout={onLayout}
      style={[styles.plate, { borderRadius }]}
    >
      {blocks.map(({ x, y, fill, ...size }, index) => (
        <View
          key={index}
          style={[
            styles.block,
            {
              left: x * scale,
              top: y * scale,
              width: size.width * scale,
              height: size.height * scale,
            },
            { backgroundColor: fill },
          ]}
        />
      ))}
      {scale > 0 &&
        labels.map((label, index) => (
          <Text
            key={index}
            allowFontScaling={false}
            style={[styles.label, labelStyle(label, scale)]}
          >
            {label.text}
          </Text>
        ))}
      <View
        style={[styles.rim, { borderRadius, borderWidth: Math.max(1, PLATE.border * scale) }]}
      />
    </Directed>
  );
}

const styles = StyleSheet.create({
  plate: {
    width: '100%',
    aspectRatio: PLATE.width / PLATE.height,
    overflow: 'hidden',
    backgroundColor: PLATE.paper,
  },
  block: { position: 'absolute' },
  label: { position: 'absolute', width: '100%', textAlign: 'center' },
  rim: { ...StyleSheet.absoluteFillObject, borderColor: PLATE.ink },
});
