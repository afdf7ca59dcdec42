import { useEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** Longer than the double-tap timeouts of Android (300 ms) and iOS (about 350 ms). */
const GUARD_DURATION_MS = 400;

type Props = PropsWithChildren<Pick<ViewProps, 'style'> & { step: string | number }>;

/** Ignores touches just after `step` changes, so a double tap cannot also press the next step. */
export function DoubleTapGuard({ step, style = styles.fill, children }: Props) {
  const [enabledStep, setEnabledStep] = useState(step);

  useEffect(() => {
    if (step === enabledStep) return;
    const timer = setTimeout(() => setEnabledStep(step), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [step, enabledStep]);

  // If the view were collapsed, each change would reparent its children and blur a focused field.
  return (
    <View collapsable={false} style={[style, step !== enabledStep && styles.disabled]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, disabled: { pointerEvents: 'none' } });
