import { StyleSheet, View, type ViewProps } from 'react-native';
import { useDevice } from '../../hooks/useServices';
import { createStyleVariants, radius, space, themedStyles, type Space } from '../../theme';

interface Props extends ViewProps {
  gap?: Space;
  align?: keyof typeof alignStyles;
  justify?: keyof typeof justifyStyles;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

const toViewProps = ({ gap, align, justify, grow, style, ...props }: Props): ViewProps => ({
  ...props,
  style: [
    gap && gapStyles[gap],
    align && alignStyles[align],
    justify && justifyStyles[justify],
    grow && styles.grow,
    style,
  ],
});

export const Column = (props: Props) => <View {...toViewProps(props)} />;

export function Row({ wrap, style, ...props }: Props & { wrap?: boolean }) {
  const rowStyle = [styles.row, wrap && styles.wrap, style];
  return <View {...toViewProps({ gap: 'sm', align: 'center', style: rowStyle, ...props })} />;
}

/** `flush` leaves out the padding, for a photo or rows that reach the edges. */
export function Card({ flush, style, ...props }: Props & { flush?: boolean }) {
  const cardStyle = [useStyles().card, !flush && styles.padded, style];
  return <View {...toViewProps({ style: cardStyle, ...props })} />;
}

export const Divider = () => <View style={useStyles().divider} />;

/** Lays its children out in one direction, whatever lies around it. */
export function Directed({ rtl = false, ...props }: ViewProps & { rtl?: boolean }) {
  const { DirectionalView } = useDevice();
  return <DirectionalView direction={rtl ? 'rtl' : 'ltr'} {...props} />;
}

const gapStyles = createStyleVariants(space, gap => ({ gap }));

const alignStyles = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  'flex-end': { alignItems: 'flex-end' },
  center: { alignItems: 'center' },
  baseline: { alignItems: 'baseline' },
  stretch: { alignItems: 'stretch' },
});

const justifyStyles = StyleSheet.create({
  center: { justifyContent: 'center' },
  'flex-end': { justifyContent: 'flex-end' },
  'space-between': { justifyContent: 'space-between' },
});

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
