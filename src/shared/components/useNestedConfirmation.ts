import {useRef, useState} from 'react';

/**
 * State for a ConfirmationDialog inside a sheet. `onConfirmed` runs once the dialog is off screen,
 * so that it may close the sheet: iOS cannot dismiss two nested modals at the same time.
 */
export function useNestedConfirmation(onConfirmed: () => void) {
  const [isVisible, setIsVisible] = useState(false);
  const isConfirmed = useRef(false);

  const dialogProps = {
    isVisible,
    onCancel: () => setIsVisible(false),
    onConfirm: () => {
      isConfirmed.current = true;
      setIsVisible(false);
    },
    onHidden: () => {
      if (isConfirmed.current) {
        isConfirmed.current = false;
        onConfirmed();
      }
    },
  };

  return {requestConfirmation: () => setIsVisible(true), dialogProps};
}
