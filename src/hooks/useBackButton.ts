import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's back button while a handler is given and its screen is in front. */
export function useBackButton(onBack: (() => void) | undefined) {
  const inFront = useIsFocused();
  useEffect(() => {
    if (!onBack || !inFront || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack, inFront]);
}
