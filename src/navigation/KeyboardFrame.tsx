import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

const IS_IOS = Platform.OS === 'ios';
const SHOW_EVENT = IS_IOS ? 'keyboardWillShow' : 'keyboardDidShow';
const HIDE_EVENT = IS_IOS ? 'keyboardWillHide' : 'keyboardDidHide';

function useIsKeyboardVisible() {
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(SHOW_EVENT, () => setIsVisible(true)),
      Keyboard.addListener(HIDE_EVENT, () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return isVisible;
}

/** Fits `children` above the keyboard, which also covers the bottom safe-area inset. */
export function KeyboardFrame({ children }: PropsWithChildren) {
  const isKeyboardVisible = useIsKeyboardVisible();
  const windowInsets = useSafeAreaInsets();
  const insets = useMemo(
    () => (isKeyboardVisible ? { ...windowInsets, bottom: 0 } : windowInsets),
    [isKeyboardVisible, windowInsets],
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // In edge-to-edge mode, Android's hide event leaves a padding as tall as both system bars.
      enabled={IS_IOS || isKeyboardVisible}
      style={styles.fill}
    >
      {/* An absolutely positioned overlay ignores its parent's padding. */}
      <View style={styles.fill}>
        <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
