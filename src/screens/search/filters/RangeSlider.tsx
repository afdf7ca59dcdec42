import { useRef } from 'react';
import { View } from 'react-native';
import { useDevice } from '../../../hooks/useServices';
import { useWidth } from '../../../hooks/useWidth';
import { useWords } from '../../../i18n/format';
import { radius, themedStyles, TOUCH_TARGET, useTheme } from '../../../theme';

export const KNOB = 28;

export interface Range {
  from?: number;
  to?: number;
}

interface Props {
  /** Ascending, and drawn evenly apart. A knob at its own end of the track sets no bound. */
  stops: number[];
  range: Range;
  /** An end with no label has no knob. */
  labels: Partial<Record<keyof Range, string>>;
  onSlide(range: Range): void;
  onRelease(): void;
}

/** Where a value lies, counted in stops. A typed value can lie between two. */
function placeOf(value: number, stops: number[]) {
  const next = stops.findIndex(stop => stop >= value);
  const [below, above] = [stops[next - 1], stops[next]];
  if (above === undefined) return stops.length - 1;
  return below === undefined ? 0 : next - (above - value) / (above - below);
}

export function RangeSlider({ stops, range, labels, onSlide, onRelease }: Props) {
  const { t } = useWords();
  const { rtl } = useTheme();
  const { HorizontalPan } = useDevice();
  const styles = useStyles();
  const [width, onLayout] = useWidth(KNOB);
  const dragStart = useRef({ windowX: 0, place: 0, other: 0 });

  const last = stops.length - 1;
  const step = (width - KNOB) / last;
  const stopAt = (place: number) => stops[Math.min(Math.max(Math.round(place), 0), last)] ?? 0;
  const values = { from: range.from ?? stopAt(0), to: range.to ?? stopAt(last) };
  const places = { from: placeOf(values.from, stops), to: placeOf(values.to, stops) };

  /** A knob that passes the other one takes its part. */
  function slide(place: number, other: number) {
    const [low, high] = [Math.min(stopAt(place), other), Math.max(stopAt(place), other)];
    if (low === values.from && high === values.to) return;
    onSlide({
      from: low === stopAt(0) ? undefined : low,
      to: high === stopAt(last) ? undefined : high,
    });
  }

  function dragKnob(windowX: number) {
    const start = dragStart.current;
    const stopsMoved = ((windowX - start.windowX) / step) * (rtl ? -1 : 1);
    slide(start.place + stopsMoved, start.other);
  }

  const knob = (end: keyof Range, other: number) =>
    !!labels[end] && (
      <HorizontalPan
        onStart={windowX => {
          dragStart.current = { windowX, place: places[end], other };
        }}
        onMove={dragKnob}
        onEnd={onRelease}
      >
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={labels[end]}
          aria-valuemin={0}
          aria-valuemax={last}
          aria-valuenow={Math.round(places[end])}
          aria-valuetext={String(range[end] ?? t('search.noLimit'))}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            slide(places[end] + (nativeEvent.actionName === 'increment' ? 1 : -1), other)
          }
          style={[styles.grip, { start: places[end] * step }]}
        >
          <View style={styles.knob} />
        </View>
      </HorizontalPan>
    );

  const chosen = { marginStart: places.from * step, marginEnd: (last - places.to) * step };
  return (
    <View onLayout={onLayout} style={styles.slider}>
      <View style={styles.track}>
        <View style={[styles.chosen, chosen]} />
      </View>
      {knob('from', values.to)}
      {knob('to', values.from)}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  slider: { height: TOUCH_TARGET, justifyContent: 'center' },
  track: { marginHorizontal: KNOB / 2, borderRadius: radius.full, backgroundColor: colors.border },
  chosen: { height: 4, borderRadius: radius.full, backgroundColor: colors.accent },
  grip: {
    position: 'absolute',
    padding: (TOUCH_TARGET - KNOB) / 2,
    marginStart: (KNOB - TOUCH_TARGET) / 2,
  },
  knob: {
    width: KNOB,
    height: KNOB,
    borderWidth: 2,
    borderRadius: radius.full,
    borderColor: colors.accent,
    backgroundColor: colors.onFill,
  },
}));
