import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** The width of the view that is given `onLayout`. */
export function useWidth(untilMeasured = 0) {
  const [width, setWidth] = useState(untilMeasured);
  // A view on a covered screen can measure zero, which is no reason to draw it again.
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.width > 0) setWidth(layout.width);
  };
  return [width, onLayout] as const;
}
