import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Handles Android's back button while `onBack` is defined and the screen is focused. */
export function useBackButton(onBack: (() => void) | undefined) {
  const { isFocused } = useNavigation();
  const isEnabled = onBack !== undefined && Platform.OS === 'android';
  const latestOnBack = useRef(onBack);

  useEffect(() => {
    latestOnBack.current = onBack;
  });

  // The newest subscription runs first, so resubscribing would take priority over an open sheet.
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (!isFocused()) return false;
      latestOnBack.current?.();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, isFocused]);
}
