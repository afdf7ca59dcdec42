import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../../components/ui';
import { useTheme } from '../../theme';

const SIZE = 60;

/** A roundel, a shield, a hexagon and a cushion, each centred on the origin. */
const emblems = [
  'M-26,0 a26,26 0 1 0 52,0 a26,26 0 1 0 -52,0 Z',
  'M0,-26 Q12,-22 24,-22 V2 Q24,19 0,28 Q-24,19 -24,2 V-22 Q-12,-22 0,-26 Z',
  'M-3,-26.5 Q0,-28 3,-26.5 L22,-16 Q25,-14 25,-11 V11 Q25,14 22,16 L3,26.5 Q0,28 -3,26.5 L-22,16 Q-25,14 -25,11 V-11 Q-25,-14 -22,-16 Z',
  'M0,-25 C21,-25 25,-21 25,0 S21,25 0,25 S-25,21 -25,0 S-21,-25 0,-25 Z',
];

/** "BMW" for BMW, "LR" for Land Rover and "T" for Toyota. */
const lettersOf = (name: string) =>
  name.length <= 3
    ? name
    : name
        .split(/[\s-]+/, 2)
        .map(word => [...word][0])
        .join('');

/** A badge of our own for a make, whose logo is not ours to ship. */
export function Monogram({ name }: { name: string }) {
  const { colors } = useTheme();
  const letters = lettersOf(name).toUpperCase();
  const emblem =
    emblems[[...name].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % emblems.length];
  return (
    <View aria-hidden style={styles.badge}>
      <Svg width={SIZE} height={SIZE} viewBox="-28 -28 56 56" style={StyleSheet.absoluteFill}>
        <Path d={emblem} fill={colors.accentTint} />
        <Path
          d={emblem}
          transform="scale(0.86)"
          fill="none"
          stroke={colors.accent}
          strokeWidth={1.4}
        />
      </Svg>
      <Text
        weight="plate"
        color="accent"
        align="center"
        allowFontScaling={false}
        style={[styles.letters, { fontSize: 33 - 5 * letters.length }]}
      >
        {letters}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { width: SIZE, height: SIZE, justifyContent: 'center' },
  letters: { lineHeight: 36, marginTop: -2 },
});
