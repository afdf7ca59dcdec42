import { Platform, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { radius, space, themedStyles, type Space } from '../../theme';

interface Props extends ViewProps {
  gap?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap, align, justify, grow, style, ...props }: Props) {
  const layout = { gap: gap && space[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, grow && styles.grow, style]} {...props} />;
}

export function Row({ wrap, style, ...props }: Props & { wrap?: boolean }) {
  return (
    <Column gap="sm" align="center" style={[styles.row, wrap && styles.wrap, style]} {...props} />
  );
}

/** `flush` leaves out the padding, for a photo or rows that reach the edges. */
export function Card({ flush, style, ...props }: Props & { flush?: boolean }) {
  return <Column style={[useStyles().card, !flush && styles.padded, style]} {...props} />;
}

export const Divider = () => <View style={useStyles().divider} />;

/** Lays its children out in one direction, whatever lies around it. */
export function Directed({ rtl = false, style, ...props }: ViewProps & { rtl?: boolean }) {
  const direction = rtl ? 'rtl' : 'ltr';
  if (Platform.OS === 'web') return <View {...{ dir: direction }} style={style} {...props} />;
  return <View style={[{ direction }, style]} {...props} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  padded: { padding: space.lg },
});

const useStyles = themedStyles(colors => ({
  card: {
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  divider: { height: 1, backgroundColor: colors.border },
}));
