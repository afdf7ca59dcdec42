import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { HorizontalPanProps } from '../types';

/** Under the threshold of a scroll view, so that the pan activates first. */
const ACTIVATION_DISTANCE = 2;

export function HorizontalPan({ onStart, onMove, onEnd, children }: HorizontalPanProps) {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onBegin(({ absoluteX }) => onStart(absoluteX))
    .onUpdate(({ absoluteX }) => onMove(absoluteX))
    .onEnd(() => onEnd());

  return <GestureDetector gesture={pan}>{children}</GestureDetector>;
}
