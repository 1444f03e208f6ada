import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/hooks/useTheme';

interface OverlayProps {
  onClose: () => void;
  children: ReactNode;
}

/**
 * The modal layer for a `Sheet` or a `ConfirmDialog`. To go from one to the other, change the
 * children of one overlay: iOS cannot present a modal while it dismisses another.
 */
export function Overlay({ onClose, children }: OverlayProps) {
  const { colors } = useTheme();
  const isReducedMotion = useReducedMotion();
  // A file opened from another app pushes a screen, which the modal would otherwise cover.
  const isFocused = useIsFocused();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isFocused}
      animationType={isReducedMotion ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.overlay} onAccessibilityEscape={onClose}>
        <Pressable
          role="button"
          aria-label="Close"
          onPress={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
