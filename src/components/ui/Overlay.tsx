import { Portal } from '@gorhom/portal';
import { useEffect, type PropsWithChildren } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton';

interface Props {
  label: string;
  onClose(): void;
}

/**
 * Covers its screen for as long as it is mounted. It is not a native modal, because iOS cannot open
 * a picker or a second modal while one is closing.
 */
export function Overlay({ label, onClose, children }: PropsWithChildren<Props>) {
  useBackButton(onClose);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Portal>
  );
}
