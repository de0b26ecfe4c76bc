import {NavigationContext} from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import type {ReactNode} from 'react';
import {Modal, Platform, Pressable, StyleSheet} from 'react-native';

import {useReducedMotion, useTheme} from '@shared/theme';

export interface ModalOverlayProps {
  isVisible: boolean;
  /** Called on a backdrop press, on Android's back button, and when another screen opens. */
  onClose: () => void;
  /** Called once the overlay is off screen. iOS cannot present another modal or a system picker before then. */
  onHidden?: () => void;
  children: ReactNode;
}

/** Lets an overlay report that it covers the one that it is nested in. */
const SetIsCoveredContext = createContext((_isCovered: boolean) => {});

/** The modal window and backdrop of a sheet or dialog. */
export function ModalOverlay({
  isVisible,
  onClose,
  onHidden,
  children,
}: ModalOverlayProps) {
  const {colors} = useTheme();
  const isMotionReduced = useReducedMotion();
  // Undefined outside the navigator, where `useNavigation` throws.
  const navigation = useContext(NavigationContext);
  const setIsParentCovered = useContext(SetIsCoveredContext);
  const [isCovered, setIsCovered] = useState(false);
  const wasVisible = useRef(isVisible);
  const handleBlur = useEffectEvent(onClose);

  useEffect(() => {
    if (isVisible) {
      setIsParentCovered(true);
      return () => setIsParentCovered(false);
    }
  }, [isVisible, setIsParentCovered]);

  // A modal would hide the screen that a notification or a widget opens.
  // Only the top one closes, because iOS cannot dismiss two at the same time.
  useEffect(() => {
    if (isVisible && !isCovered) {
      return navigation?.addListener('blur', () => handleBlur());
    }
  }, [navigation, isVisible, isCovered]);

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
      <SetIsCoveredContext value={setIsCovered}>{children}</SetIsCoveredContext>
    </Modal>
  );
}
