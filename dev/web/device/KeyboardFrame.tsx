import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

/** A browser makes room for its own keyboard, so the frame only clips the screen. */
export function KeyboardFrame({ children }: PropsWithChildren) {
  return <View style={styles.frame}>{children}</View>;
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
