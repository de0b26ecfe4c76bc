import {useTranslation} from 'react-i18next';

import {ExitConfirmationDialog} from '@shared/components';

interface DiscardDialogProps {
  subject: 'booking' | 'reason';
  isVisible: boolean;
  onDiscard: () => void;
  onKeepEditing: () => void;
}

export function DiscardDialog({
  subject,
  isVisible,
  onDiscard,
  onKeepEditing,
}: DiscardDialogProps) {
  const {t} = useTranslation('bookings');
  return (
    <ExitConfirmationDialog
      isVisible={isVisible}
      isDestructive
      title={t(`discard.${subject}.title`)}
      message={t(`discard.${subject}.message`)}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={onDiscard}
      onCancel={onKeepEditing}
    />
  );
}
