import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { memo, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, tones, useTheme, type Color, type Tone } from '../../theme';
import { HIDDEN_TEXT_PROPS } from './nativeText';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

const POINTS_ALONG_THE_LINE = /-(left|right)$|^(send|logout|login)$/;

interface Props {
  name: IconName;
  size?: number;
  color?: Color;
}

/** Decoration only: the control around an icon carries the label. */
export const Icon = memo(({ name, size = 20, color = 'text' }: Props) => {
  const { colors, rtl } = useTheme();
  const mirrored = rtl && POINTS_ALONG_THE_LINE.test(name);
  return (
    <MaterialDesignIcons
      {...HIDDEN_TEXT_PROPS}
      name={name}
      size={size}
      color={colors[color]}
      style={mirrored && styles.mirrored}
    />
  );
});

/** An icon on a tinted circle. */
export function IconDisc({
  name,
  size = 36,
  tone = 'accent',
}: Omit<Props, 'color'> & { tone?: Tone }) {
  const { ink, ground } = tones[tone];
  const backgroundColor = useTheme().colors[ground];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} size={Math.round(size * 0.54)} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
