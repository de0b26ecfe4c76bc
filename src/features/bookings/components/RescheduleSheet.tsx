import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';

import {
  useListProfessionalsQuery,
  useRescheduleBookingMutation,
  type Booking,
} from '@core/api/generatedApi';
import {BottomSheet, ThemedText, useToast} from '@shared/components';
import {REFETCH_OPTIONS, useAppDispatch, useFormatters} from '@shared/hooks';
import {getAttendeeName} from '@shared/utils/personNames';

import {useSlotForm, type SaveSlot} from '../hooks/useSlotForm';
import {cacheBookingDetail} from '../services/bookingCache';
import {SlotFields} from './SlotFields';
import {SlotFooter} from './SlotFooter';

export interface BookingSheetProps {
  booking: Booking;
  onChanged: () => void;
  onClose: () => void;
}

export function RescheduleSheet({
  booking,
  onChanged,
  onClose,
}: BookingSheetProps) {
  const {t} = useTranslation('bookings');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const {getLocalDate, formatZonedTime, formatDateTime} = useFormatters();
  const {data} = useListProfessionalsQuery(undefined, REFETCH_OPTIONS);
  const professionals = data?.items.filter(
    ({id, active}) => active || id === booking.professionalId,
  ) ?? [booking.professional];
  const [rescheduleBooking, request] = useRescheduleBookingMutation();
  const [initialSlot] = useState({
    professionalId: booking.professionalId,
    date: getLocalDate(booking.start),
    startTime: formatZonedTime(booking.start),
    durationMinutes: booking.durationMinutes,
  });
  const form = useSlotForm(initialSlot, request);

  const handleSave: SaveSlot = async options => {
    const slot = form.validateSlot();
    if (!slot || shallowEqual(slot, initialSlot)) {
      onClose();
      return;
    }
    const {data: movedBooking, error} = await rescheduleBooking({
      bookingId: booking.id,
      rescheduleInput: {...slot, ...options},
    });
    if (movedBooking) {
      dispatch(cacheBookingDetail(movedBooking));
      showToast(t('reschedule.saved'));
      onChanged();
    }
    return error;
  };

  return (
    <BottomSheet
      isVisible
      title={t('reschedule.title')}
      footer={
        <SlotFooter
          form={form}
          professionals={professionals}
          saveLabel={t('reschedule.save')}
          onSave={handleSave}
        />
      }
      onClose={onClose}>
      <ThemedText color="textSecondary">
        {t('reschedule.current', {
          name: getAttendeeName(booking),
          dateTime: formatDateTime(booking.start),
        })}
      </ThemedText>
      <SlotFields
        form={form}
        professionals={professionals}
        excludedBookingId={booking.id}
      />
    </BottomSheet>
  );
}
