import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

export const animateTo = (value: Animated.Value, toValue: number, duration: number) =>
  Animated.timing(value, {
    toValue,
    duration,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: true,
  });

/** A style that fades a view in as it rises by `distance`. */
export function useEntrance(distance: number) {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => animateTo(progress, 1, 200).start(), [progress]);
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [distance, 0] });
  return { opacity: progress, transform: [{ translateY }] };
}
