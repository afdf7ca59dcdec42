import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `text` to the screen reader when it changes. On a phone, `role="alert"` is silent. */
export function useAnnouncement(text: string | undefined) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
