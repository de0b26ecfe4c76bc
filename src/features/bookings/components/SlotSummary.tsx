import {addMinutes} from 'date-fns';
import {fromZonedTime} from 'date-fns-tz';
import {useTranslation} from 'react-i18next';

import {ThemedText} from '@shared/components';
import {useBusiness, useFormatters} from '@shared/hooks';

import type {Slot} from '../services/slot';

interface SlotSummaryProps {
  slot: Slot;
  professionalName: string;
}

export function SlotSummary({slot, professionalName}: SlotSummaryProps) {
  const {t} = useTranslation('bookings');
  const {timezone} = useBusiness();
  const {formatDate, formatZonedTime} = useFormatters();
  const {date, startTime, durationMinutes} = slot;

  if (startTime === null) {
    return null;
  }
  const start = fromZonedTime(`${date}T${startTime}`, timezone);
  return (
    <ThemedText variant="small" color="textSecondary" align="center">
      {t('slot.summary', {
        date: formatDate(date),
        startTime,
        endTime: formatZonedTime(addMinutes(start, durationMinutes)),
        professional: professionalName,
      })}
    </ThemedText>
  );
}
