import { View } from 'react-native';
import { radius, space, themedStyles, TOUCH_TARGET, useIsNarrow } from '../../theme';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props<Value> {
  label: string;
  options: readonly Value[];
  labelOf(option: Value): string;
  /** A second line under each label, such as a count. */
  getDetail?(option: Value): string;
  value: Value | undefined;
  onChange(value: Value): void;
}

/** A switch between a few views or settings. */
export function Segmented<Value extends string>({
  label,
  options,
  labelOf,
  getDetail,
  value,
  onChange,
}: Props<Value>) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <View role="tablist" aria-label={label} style={[styles.track, isNarrow && styles.wrap]}>
      {options.map(option => (
        <Tap
          key={option}
          role="tab"
          label={labelOf(option)}
          accessibilityHint={getDetail?.(option)}
          aria-selected={option === value}
          onPress={() => onChange(option)}
          style={[
            styles.segment,
            isNarrow ? styles.labelWidth : styles.equalWidth,
            option === value && styles.selected,
          ]}
        >
          <Text
            variant="label"
            color={option === value ? 'text' : 'muted'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {labelOf(option)}
          </Text>
          {getDetail && (
            <Text variant="caption" color={option === value ? 'accent' : 'muted'} numberOfLines={1}>
              {getDetail(option)}
            </Text>
          )}
        </Tap>
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  track: { flexDirection: 'row', borderRadius: radius.field, backgroundColor: colors.quiet },
  wrap: { flexWrap: 'wrap' },
  segment: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingVertical: 2,
    // A border rather than a margin, so that the whole height takes a press.
    borderWidth: space.xs,
    borderColor: colors.quiet,
    borderRadius: radius.field,
  },
  equalWidth: { flex: 1 },
  labelWidth: { flexGrow: 1, flexShrink: 1 },
  selected: { backgroundColor: colors.card },
}));
