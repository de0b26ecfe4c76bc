import {useState, type ComponentProps} from 'react';

import {ConfirmationDialog} from './ConfirmationDialog';

type ExitConfirmationDialogProps = Omit<
  ComponentProps<typeof ConfirmationDialog>,
  'isLoading' | 'onHidden'
>;

/**
 * A confirmation that closes the sheet or modal screen under it. `onConfirm` is called once
 * the dialog is off screen, because iOS cannot dismiss two modals at the same time.
 */
export function ExitConfirmationDialog({
  isVisible,
  onConfirm,
  ...dialogProps
}: ExitConfirmationDialogProps) {
  const [isConfirmed, setIsConfirmed] = useState(false);

  const handleHidden = () => {
    if (isConfirmed) {
      setIsConfirmed(false);
      onConfirm();
    }
  };

  return (
    <ConfirmationDialog
      {...dialogProps}
      isVisible={isVisible && !isConfirmed}
      onConfirm={() => setIsConfirmed(true)}
      onHidden={handleHidden}
    />
  );
}
