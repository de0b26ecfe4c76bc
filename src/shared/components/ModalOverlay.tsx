import type {ReactNode} from 'react';
import {Modal, Pressable, StyleSheet} from 'react-native';

import {useReducedMotion, useTheme} from '@shared/theme';

import {
  ParentOverlayContext,
  useModalPresentation,
} from './useModalPresentation';
import type {ModalPresentationProps} from './useModalPresentation';

export interface ModalOverlayProps extends ModalPresentationProps {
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
  const {contextValue, modalProps} = useModalPresentation({
    isVisible,
    onClose,
    onHidden,
  });

  return (
    <Modal
      {...modalProps}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        style={[StyleSheet.absoluteFill, {backgroundColor: colors.backdrop}]}
        onPress={onClose}
      />
      <ParentOverlayContext value={contextValue}>
        {children}
      </ParentOverlayContext>
    </Modal>
  );
}
