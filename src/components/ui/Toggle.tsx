import { View } from 'react-native';
import { radius, themedStyles, TOUCH_TARGET } from '../../theme';
import { Tap, type TapProps } from './Tap';

/** The picture of a switch, for a row that takes the press itself. */
export function ToggleMark({ on }: { on: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, on && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
}

export interface ToggleProps extends Pick<TapProps, 'label' | 'disabled'> {
  on: boolean;
  onChange(on: boolean): void;
}

export const Toggle = ({ on, onChange, ...props }: ToggleProps) => (
  <Tap
    role="switch"
    aria-checked={on}
    onPress={() => onChange(!on)}
    style={useStyles().target}
    {...props}
  >
    <ToggleMark on={on} />
  </Tap>
);

const useStyles = themedStyles(colors => ({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  track: { width: 48, padding: 3, borderRadius: radius.full, backgroundColor: colors.outline },
  on: { alignItems: 'flex-end', backgroundColor: colors.fill },
  thumb: { width: 22, height: 22, borderRadius: radius.full, backgroundColor: colors.onFill },
}));
