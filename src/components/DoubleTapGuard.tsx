import { useEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

/** Longer than Android's double-tap timeout of 300 ms. */
const GUARD_DURATION_MS = 400;

type Props = PropsWithChildren<{ step: string | number }>;

/** Ignores touches just after `step` changes, so a double tap cannot also press the next step. */
export function DoubleTapGuard({ step, children }: Props) {
  const [enabledStep, setEnabledStep] = useState(step);

  useEffect(() => {
    if (step === enabledStep) return;
    const timer = setTimeout(() => setEnabledStep(step), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [step, enabledStep]);

  // If the view were collapsed, each change would reparent its children and blur a focused field.
  return (
    <View collapsable={false} style={[styles.fill, step !== enabledStep && styles.disabled]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, disabled: { pointerEvents: 'none' } });
