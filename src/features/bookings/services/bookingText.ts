import {differenceInCalendarDays, isSameYear, parseISO} from 'date-fns';
import type {TFunction} from 'i18next';

import type {BookingChange} from '@core/api/generatedApi';
import {CHANNEL_PRESENTATION} from '@shared/constants';
import type {Formatters} from '@shared/hooks';

/** "Today · Friday, 8 January", "Monday, 11 January" or "Monday, 9 November · 2026". */
export function formatBookingDay(
  start: string,
  {getLocalDate, formatDate, formatRelativeDay}: Formatters,
): string {
  const date = parseISO(getLocalDate(start));
  const today = parseISO(getLocalDate());
  const longDate = formatDate(start, 'long');
  if (Math.abs(differenceInCalendarDays(date, today)) <= 1) {
    return `${formatRelativeDay(start)} · ${longDate}`;
  }
  return isSameYear(date, today)
    ? longDate
    : `${longDate} · ${date.getFullYear()}`;
}

function describeReschedule(
  change: BookingChange,
  t: TFunction<'bookings'>,
  {formatDateTime, formatDuration}: Formatters,
): string {
  const {previousStart, previousProfessionalName, previousDurationMinutes} =
    change;
  const lines = [
    previousStart &&
      t('history.movedFrom', {dateTime: formatDateTime(previousStart)}),
    previousProfessionalName &&
      t('history.previousProfessional', {name: previousProfessionalName}),
    previousDurationMinutes &&
      t('history.previousDuration', {
        duration: formatDuration(previousDurationMinutes),
      }),
  ];
  return lines.filter(Boolean).join('\n');
}

export function describeBookingChange(
  change: BookingChange,
  t: TFunction<'bookings'>,
  formatters: Formatters,
): string {
  const {kind, channel} = change;
  if (kind === 'rescheduled') {
    return describeReschedule(change, t, formatters);
  }
  if (kind === 'created' && channel) {
    return t('history.createdOnChannel', {
      channel: CHANNEL_PRESENTATION[channel].name,
    });
  }
  return t(`history.${kind}`);
}
