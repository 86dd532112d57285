import { use, useEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, Pressable, StyleSheet } from 'react-native';

import { useIsScreenFocused } from '../hooks/useIsScreenFocused';
import { ContentVisibilityContext, PrivacyCover } from './PrivacyCover';
import { BACKDROP_COLOR } from './theme/tokens';

// iOS cannot present a modal while another one is animating out.
const ANIMATION_TYPE = Platform.OS === 'ios' ? 'none' : 'fade';

interface OverlayProps {
  label: string;
  /** Called for a press on the backdrop and for Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * The window of a sheet or a dialog. Unlike Paper's Portal, a native Modal keeps the React context
 * of its parent and confines a screen reader on Android.
 */
export function Overlay({ label, onClose, children }: OverlayProps) {
  const contentVisibility = use(ContentVisibilityContext);
  // A Modal is a window of its own, and would show above the lock screen or a screen that a
  // notification opens.
  const isVisible = useIsScreenFocused() && contentVisibility !== 'hidden';

  // A keyboard that is already open would cover the overlay, which only avoids one that opens later.
  useEffect(() => {
    if (isVisible && Keyboard.isVisible()) Keyboard.dismiss();
  }, [isVisible]);

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={ANIMATION_TYPE}
      aria-label={label}
      onRequestClose={onClose}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} style={styles.backdrop} />
      {children}
      <PrivacyCover />
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: BACKDROP_COLOR },
});
