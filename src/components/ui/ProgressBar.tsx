import { View } from 'react-native';
import { radius, themedStyles } from '../../theme';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  track: { borderRadius: radius.full, backgroundColor: colors.border },
  done: { height: 4, borderRadius: radius.full, backgroundColor: colors.accent },
}));
