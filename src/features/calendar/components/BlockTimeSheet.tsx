import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import type {Professional} from '@core/api/generatedApi';
import {
  BottomSheet,
  ConfirmationDialog,
  InlineNotice,
  PillButton,
  RequestNotice,
  useNestedConfirmation,
  useToast,
} from '@shared/components';
import {useIsOffline} from '@shared/hooks';

import {useCalendarActions} from '../hooks/useCalendarActions';
import {useTimeBlockForm} from '../hooks/useTimeBlockForm';
import {getConflictingBookings} from '../services/timeBlockForm';
import type {TimeBlockPrefill} from '../services/timeBlockForm';
import {BookingRows} from './BookingRows';
import {TimeBlockFields} from './TimeBlockFields';

interface BlockTimeSheetProps {
  prefill: TimeBlockPrefill;
  professionals: Professional[];
  onSaved: (start: TimeBlockPrefill) => void;
  onClose: () => void;
}

export function BlockTimeSheet({
  prefill,
  professionals,
  onSaved,
  onClose,
}: BlockTimeSheetProps) {
  const {t} = useTranslation('calendar');
  const showToast = useToast();
  const isOffline = useIsOffline();
  const {openBooking} = useCalendarActions();
  // While a conflicting booking is open, the sheet is hidden and keeps its values.
  const isScreenFocused = useIsFocused();
  const {requestConfirmation, dialogProps} = useNestedConfirmation(onClose);
  const form = useTimeBlockForm(prefill, start => {
    showToast(t('blockTime.saved'));
    onSaved(start);
    onClose();
  });
  const conflictingBookings = getConflictingBookings(form.saveError);

  const handleClose = () => {
    if (form.noteRef.current.trim()) {
      requestConfirmation();
    } else {
      onClose();
    }
  };

  // The list is outdated once one of its bookings is moved or cancelled.
  const handleConflictPress = (bookingId: string) => {
    form.clearSaveError();
    openBooking(bookingId);
  };

  if (conflictingBookings.length > 0) {
    return (
      <BottomSheet
        isVisible={isScreenFocused}
        title={t('blockTime.title')}
        footer={
          <PillButton
            variant="info"
            label={t('blockTime.conflict.changeTime')}
            onPress={form.clearSaveError}
          />
        }
        onClose={form.clearSaveError}>
        <InlineNotice
          tone="danger"
          title={t('blockTime.conflict.title', {
            count: conflictingBookings.length,
          })}
          message={t('blockTime.conflict.message')}
        />
        <BookingRows
          bookings={conflictingBookings}
          onPress={handleConflictPress}
        />
      </BottomSheet>
    );
  }

  return (
    <BottomSheet
      isVisible={isScreenFocused}
      title={t('blockTime.title')}
      footer={
        <>
          <RequestNotice
            error={form.saveError}
            offlineMessage={t('blockTime.offline')}
          />
          <PillButton
            label={t('blockTime.save')}
            icon="lock-outline"
            disabled={isOffline}
            isLoading={form.isSaving}
            onPress={form.saveTimeBlock}
          />
        </>
      }
      onClose={handleClose}>
      <TimeBlockFields form={form} professionals={professionals} />
      <ConfirmationDialog
        {...dialogProps}
        isDestructive
        title={t('blockTime.discard.title')}
        message={t('blockTime.discard.message')}
        confirmLabel={t('blockTime.discard.confirm')}
        cancelLabel={t('blockTime.discard.cancel')}
      />
    </BottomSheet>
  );
}
