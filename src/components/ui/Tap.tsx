import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TapProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader says. */
  label: string;
  /** Dims without shrinking, which suits rows and whole cards. */
  wide?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of everything that can be pressed. */
export function Tap({ label, wide, role = 'button', style, ...props }: TapProps) {
  const whenPressed = wide ? styles.dimmed : styles.shrunk;
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [style, pressed && whenPressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  shrunk: { opacity: 0.85, transform: [{ scale: 0.96 }] },
  dimmed: { opacity: 0.7 },
});
