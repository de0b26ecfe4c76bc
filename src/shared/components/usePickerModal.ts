import {useEffect, useRef, useState} from 'react';
import {Platform} from 'react-native';
import type PickerSelect from 'react-native-picker-select';

import {useModalPresentation} from './useModalPresentation';

/** Returns the PickerSelect props that make its iOS modal close like a nested overlay. */
export function usePickerModal() {
  const ref = useRef<PickerSelect>(null);
  const [isOpen, setIsOpen] = useState(false);
  const handleClose = () => setIsOpen(false);
  const {visible, ...modalProps} = useModalPresentation({
    isVisible: isOpen,
    onClose: handleClose,
  }).modalProps;

  // PickerSelect controls its modal's `visible` prop.
  useEffect(() => {
    if (isOpen && !visible) {
      ref.current?.togglePicker();
    }
  }, [isOpen, visible]);

  // On Android, PickerSelect has no modal and never calls `onClose`.
  return Platform.OS === 'ios'
    ? {ref, modalProps, onOpen: () => setIsOpen(true), onClose: handleClose}
    : {};
}
