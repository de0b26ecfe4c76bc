import {useEffect, useRef} from 'react';
import type {ReactNode} from 'react';
import {Modal, Platform, Pressable, StyleSheet} from 'react-native';

import {useReducedMotion, useTheme} from '@shared/theme';

export interface ModalOverlayProps {
  isVisible: boolean;
  /** Called on a backdrop press and on Android's back button. */
  onClose: () => void;
  /** Called once the overlay is off screen. iOS cannot present another modal or a system picker before then. */
  onHidden?: () => void;
  children: ReactNode;
}

/** The modal window and backdrop of a sheet or dialog. */
export function ModalOverlay({
  isVisible,
  onClose,
  onHidden,
  children,
}: ModalOverlayProps) {
  const {colors} = useTheme();
  const isMotionReduced = useReducedMotion();
  const wasVisible = useRef(isVisible);

  // Modal does not call `onDismiss` on Android.
  useEffect(() => {
    if (Platform.OS === 'android' && wasVisible.current && !isVisible) {
      onHidden?.();
    }
    wasVisible.current = isVisible;
  }, [isVisible, onHidden]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isVisible}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
      onDismiss={onHidden}>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        style={[StyleSheet.absoluteFill, {backgroundColor: colors.backdrop}]}
        onPress={onClose}
      />
      {children}
    </Modal>
  );
}
