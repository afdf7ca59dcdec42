import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useWidth } from '../../hooks/useWidth';
import { space } from '../../theme';

const MIN_LABEL_WIDTH = 92;
const MIN_COLUMN_WIDTH = 106;

/** Columns share the screen where they fit. Where they do not, the next one shows its edge. */
export function useColumnWidths(count: number) {
  const [screen, onLayout] = useWidth(useWindowDimensions().width);
  const [widestLabel, onLabelLayout] = useWidth();
  const [widestValue, onValueLayout] = useWidth();
  const label = Math.max(MIN_LABEL_WIDTH, Math.ceil(widestLabel) + 1);
  const minColumn = Math.max(MIN_COLUMN_WIDTH, Math.ceil(widestValue) + 1);
  const room = screen - label - space.sm;
  const fitting = Math.max(Math.floor(room / minColumn), 1);
  const shared = room / (count <= fitting ? count : fitting + 0.35);
  const column = Math.max(shared, minColumn);
  return { screen, label, column, onLayout, onLabelLayout, onValueLayout };
}

export function useHeights() {
  const [heights, setHeights] = useState<Record<string, number>>({});
  const measure =
    (key: string) =>
    ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
      setHeights(known => (layout.height > 0 ? { ...known, [key]: layout.height } : known));
  return [heights, measure] as const;
}
