import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useWidth } from '../../hooks/useWidth';
import { space } from '../../theme';

const LABEL_WIDTH = 92;
const NARROWEST_COLUMN = 106;

/** Columns share the screen where they fit. Where they do not, the next one shows its edge. */
export function useColumnWidths(count: number) {
  const window = useWindowDimensions();
  const [screen, onLayout] = useWidth(window.width);
  const textScale = Math.min(Math.max(window.fontScale, 1), 1.6);
  const label = LABEL_WIDTH * textScale;
  const room = screen - label - space.sm;
  const fitting = Math.max(Math.floor(room / (NARROWEST_COLUMN * textScale)), 1);
  const shared = room / (count <= fitting ? count : fitting + 0.35);
  return { screen, label, column: Math.max(shared, NARROWEST_COLUMN * textScale), onLayout };
}

export function useHeights() {
  const [heights, setHeights] = useState<Record<string, number>>({});
  const measure =
    (key: string) =>
    ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
      setHeights(known => (layout.height > 0 ? { ...known, [key]: layout.height } : known));
  return [heights, measure] as const;
}
