import {useTranslation} from 'react-i18next';

import {
  ConfirmationDialog,
  type useNestedConfirmation,
} from '@shared/components';

interface DiscardDialogProps {
  subject: 'booking' | 'reason';
  confirmation: ReturnType<typeof useNestedConfirmation>;
}

export function DiscardDialog({subject, confirmation}: DiscardDialogProps) {
  const {t} = useTranslation('bookings');
  return (
    <ConfirmationDialog
      {...confirmation.dialogProps}
      isDestructive
      title={t(`discard.${subject}.title`)}
      message={t(`discard.${subject}.message`)}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
    />
  );
}
