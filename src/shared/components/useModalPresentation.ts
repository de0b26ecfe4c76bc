import {NavigationContext} from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import {Platform} from 'react-native';

export interface ModalPresentationProps {
  isVisible: boolean;
  /**
   * Called on a backdrop press, on Android's back button, and when another screen opens.
   * If `isVisible` stays true in the last case, the overlay is hidden until its screen returns.
   */
  onClose: () => void;
  /** Called once the overlay is off screen. iOS cannot present another modal or a system picker before then. */
  onHidden?: () => void;
}

/** Connects an overlay to the one that it is nested in, or to an `OverlayBoundary`. */
export const ParentOverlayContext = createContext({
  isOpen: true,
  setIsCovered: (_isCovered: boolean) => {},
});

/** True from the moment that the screen loses the focus while `isEnabled`, until it regains it. */
function useHasLostFocus(isEnabled: boolean): boolean {
  // Undefined outside the navigator, where `useNavigation` throws.
  const navigation = useContext(NavigationContext);
  const [hasLostFocus, setHasLostFocus] = useState(false);

  useEffect(() => {
    if (!isEnabled || !navigation) {
      return;
    }
    const removeBlurListener = navigation.addListener('blur', () =>
      setHasLostFocus(true),
    );
    const removeFocusListener = navigation.addListener('focus', () =>
      setHasLostFocus(false),
    );
    return () => {
      removeBlurListener();
      removeFocusListener();
      setHasLostFocus(false);
    };
  }, [navigation, isEnabled]);

  return hasLostFocus;
}

/**
 * Orders the transitions of nested modals, because iOS runs one at a time:
 * the outer modal is presented first and dismissed last.
 */
export function useModalPresentation({
  isVisible,
  onClose,
  onHidden,
}: ModalPresentationProps) {
  const {isOpen: isParentOpen, setIsCovered: setIsParentCovered} =
    useContext(ParentOverlayContext);
  // A modal would hide the screen that a notification or a widget opens.
  const hasLostFocus = useHasLostFocus(isVisible);
  const [isCovered, setIsCovered] = useState(false);
  // True from the end of the presentation to the end of the dismissal.
  const [isShown, setIsShown] = useState(false);

  const shouldOpen = isVisible && isParentOpen && !hasLostFocus;
  const isPresented = shouldOpen || isCovered;
  const coversParent = isPresented || isShown;
  const wasPresented = useRef(isPresented);

  const handleDismiss = () => {
    setIsShown(false);
    // Not before the dismissal, because `onClose` may unmount the modal.
    if (hasLostFocus && isVisible) {
      onClose();
    }
    onHidden?.();
  };

  // Modal does not call `onDismiss` on Android.
  const handleAndroidDismiss = useEffectEvent(handleDismiss);
  useEffect(() => {
    if (Platform.OS === 'android' && wasPresented.current && !isPresented) {
      handleAndroidDismiss();
    }
    wasPresented.current = isPresented;
  }, [isPresented]);

  useEffect(() => {
    if (coversParent) {
      setIsParentCovered(true);
      return () => setIsParentCovered(false);
    }
  }, [coversParent, setIsParentCovered]);

  const isOpen = shouldOpen && isShown;
  return {
    contextValue: useMemo(() => ({isOpen, setIsCovered}), [isOpen]),
    modalProps: {
      visible: isPresented,
      onShow: () => setIsShown(true),
      onDismiss: handleDismiss,
    },
  };
}
