import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardEvents } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

function useIsKeyboardVisible() {
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const subscriptions = [
      KeyboardEvents.addListener('keyboardWillShow', () => setIsVisible(true)),
      KeyboardEvents.addListener('keyboardWillHide', () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return isVisible;
}

/** React Native's own `KeyboardAvoidingView` misses a change of height on Android 11 and later. */
export function KeyboardFrame({ children }: PropsWithChildren) {
  const isKeyboardVisible = useIsKeyboardVisible();
  const windowInsets = useSafeAreaInsets();
  const insets = useMemo(
    () => (isKeyboardVisible ? { ...windowInsets, bottom: 0 } : windowInsets),
    [isKeyboardVisible, windowInsets],
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      {/* An absolutely positioned overlay ignores its parent's padding. */}
      <View style={styles.fill}>
        <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
