import { Portal, PortalHost, PortalProvider } from '@gorhom/portal';
import { useNavigation } from '@react-navigation/native';
import { createContext, use, useEffect, useReducer, type PropsWithChildren } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton';

const HasOverlayContext = createContext(false);
const AdjustOverlayCountContext = createContext((_delta: number) => {});

/** Tracks one screen's open overlays. */
export function OverlayProvider({ children }: PropsWithChildren) {
  const [openCount, adjustCount] = useReducer((count: number, delta: number) => count + delta, 0);
  return (
    <PortalProvider shouldAddRootHost={false}>
      <AdjustOverlayCountContext value={adjustCount}>
        <HasOverlayContext value={openCount > 0}>{children}</HasOverlayContext>
      </AdjustOverlayCountContext>
    </PortalProvider>
  );
}

/** Renders the open overlays above `children`, and makes them modal. */
export function OverlayHost({ children }: PropsWithChildren) {
  const hasOverlay = use(HasOverlayContext);
  const navigation = useNavigation();

  // iOS's swipe-back would pop the screen under a gallery, a map or a partly filled form.
  useEffect(() => {
    if (!hasOverlay) return;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [hasOverlay, navigation]);

  return (
    <>
      {/* TalkBack ignores `aria-modal`. `collapsable` avoids reparenting the native children. */}
      <View
        collapsable={false}
        importantForAccessibility={hasOverlay ? 'no-hide-descendants' : 'auto'}
        style={styles.content}
      >
        {children}
      </View>
      <PortalHost name="root" />
    </>
  );
}

interface Props {
  label: string;
  onClose(): void;
}

/**
 * Covers its screen for as long as it is mounted. It is not a native modal, because iOS cannot open
 * a picker or a second modal while one is closing.
 */
export function Overlay({ label, onClose, children }: PropsWithChildren<Props>) {
  const adjustOverlayCount = use(AdjustOverlayCountContext);
  useBackButton(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    adjustOverlayCount(1);
    return () => adjustOverlayCount(-1);
  }, [adjustOverlayCount]);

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

const styles = StyleSheet.create({ content: { flex: 1 } });
