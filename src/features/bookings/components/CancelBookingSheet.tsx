import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useCancelBookingMutation} from '@core/api/generatedApi';
import {
  BottomSheet,
  PillButton,
  RequestNotice,
  TextField,
  ThemedText,
  useNestedConfirmation,
  useToast,
} from '@shared/components';
import {useAppDispatch, useFormatters, useIsOffline} from '@shared/hooks';
import {getAttendeeName, getShortName} from '@shared/utils/personNames';

import {MAX_CANCEL_REASON_LENGTH} from '../bookings.config';
import {cacheBookingDetail} from '../services/bookingCache';
import {DiscardDialog} from './DiscardDialog';
import type {BookingSheetProps} from './RescheduleSheet';

export function CancelBookingSheet({
  booking,
  onChanged,
  onClose,
}: BookingSheetProps) {
  const {t} = useTranslation('bookings');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const {formatDateTime} = useFormatters();
  const [cancelBooking, {error, isLoading}] = useCancelBookingMutation();
  const [reason, setReason] = useState('');
  const discard = useNestedConfirmation(onClose);

  const handleConfirm = async () => {
    const {data: cancelledBooking} = await cancelBooking({
      bookingId: booking.id,
      cancelInput: {reason: reason.trim() || null},
    });
    if (cancelledBooking) {
      dispatch(cacheBookingDetail(cancelledBooking));
      showToast(t('cancel.saved'));
      onChanged();
    }
  };

  const handleClose = () => {
    if (reason.trim()) {
      discard.requestConfirmation();
    } else {
      onClose();
    }
  };

  return (
    <BottomSheet
      isVisible
      title={t('cancel.title')}
      footer={
        <>
          <RequestNotice error={error} offlineMessage={t('detail.offline')} />
          <PillButton
            variant="destructive"
            label={t('cancel.confirm')}
            disabled={isOffline}
            isLoading={isLoading}
            onPress={handleConfirm}
          />
          <PillButton
            variant="neutral"
            label={t('cancel.keep')}
            disabled={isLoading}
            onPress={handleClose}
          />
        </>
      }
      onClose={handleClose}>
      <ThemedText color="textSecondary">
        {t('cancel.message', {
          name: getAttendeeName(booking),
          dateTime: formatDateTime(booking.start),
          professional: getShortName(booking.professional.name),
        })}
      </ThemedText>
      <TextField
        label={t('cancel.reason')}
        placeholder={t('cancel.reasonPlaceholder')}
        hint={t('cancel.reasonHint')}
        value={reason}
        maxLength={MAX_CANCEL_REASON_LENGTH}
        enterKeyHint="done"
        onChangeText={setReason}
      />
      <DiscardDialog subject="reason" confirmation={discard} />
    </BottomSheet>
  );
}
