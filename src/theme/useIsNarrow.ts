import { useWindowDimensions } from 'react-native';

const DEFAULT_BREAKPOINT = 300;

/** Whether the window width, divided by the system font scale, is below `breakpoint` points. */
export function useIsNarrow(breakpoint = DEFAULT_BREAKPOINT) {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < breakpoint;
}
