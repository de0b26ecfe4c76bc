import {addDays, differenceInCalendarDays, format, parseISO} from 'date-fns';
import {fromZonedTime} from 'date-fns-tz';
import {daysInWeek} from 'date-fns/constants';
import type {TFunction} from 'i18next';
import type {Booking} from '@core/api/generatedApi';
import type {
  WidgetEntry,
  WidgetRow,
  WidgetSnapshot,
} from '@core/widgetStore/WidgetStore';
import type {createDateFormatters} from '@shared/utils/dateFormatters';
import {getAttendeeName, getShortName} from '@shared/utils/personNames';
import {WIDGET_BOOKING_LIMIT, WIDGET_ROW_COUNT} from '../widget.config';

interface SnapshotContext {
  fetchedAtMs: number;
  timezone: string;
  formatters: ReturnType<typeof createDateFormatters>;
  t: TFunction<'widget'>;
}

interface FormattedBooking {
  booking: Booking;
  startMs: number;
  dayStartMs: number;
  dayLabel: string;
  time: string;
}

function getDayStartMs(localDate: string, timezone: string): number {
  return fromZonedTime(`${localDate}T00:00:00`, timezone).getTime();
}

function getFetchDayEndMs({
  fetchedAtMs,
  timezone,
  formatters,
}: SnapshotContext): number {
  const nextDay = addDays(parseISO(formatters.getLocalDate(fetchedAtMs)), 1);
  return getDayStartMs(format(nextDay, 'yyyy-MM-dd'), timezone);
}

function formatBooking(
  booking: Booking,
  {fetchedAtMs, timezone, formatters}: SnapshotContext,
): FormattedBooking {
  const localDate = formatters.getLocalDate(booking.start);
  const dayOffset = differenceInCalendarDays(
    parseISO(localDate),
    parseISO(formatters.getLocalDate(fetchedAtMs)),
  );
  const dayStyle = dayOffset < daysInWeek ? 'weekday' : 'short';
  return {
    booking,
    startMs: Date.parse(booking.start),
    dayStartMs: getDayStartMs(localDate, timezone),
    dayLabel: formatters.formatDate(localDate, dayStyle),
    time: formatters.formatZonedTime(booking.start),
  };
}

function buildRow(
  {booking, dayStartMs, dayLabel, time}: FormattedBooking,
  shownAtMs: number,
): WidgetRow {
  return {
    url: `baton://bookings/${booking.id}`,
    timeLabel: shownAtMs < dayStartMs ? `${dayLabel} ${time}` : time,
    clientName: getAttendeeName(booking),
    professionalName: getShortName(booking.professional.name),
  };
}

/**
 * Builds an entry for each instant at which the widget's text changes, so that it
 * advances while the app is suspended. `bookings` is sorted by start.
 */
export function buildWidgetSnapshot(
  bookings: Booking[],
  context: SnapshotContext,
): WidgetSnapshot {
  const {fetchedAtMs, formatters, t} = context;
  const formattedBookings = bookings.map(booking =>
    formatBooking(booking, context),
  );
  const fetchDayEndMs = getFetchDayEndMs(context);
  const sameDaySubtitle = t('updated', {
    time: formatters.formatZonedTime(fetchedAtMs),
  });
  const laterSubtitle = t('updated', {
    time: formatters.formatDateTime(fetchedAtMs, 'short'),
  });

  function buildEntry(startsAtMs: number): WidgetEntry {
    return {
      startsAtMs,
      subtitle: startsAtMs < fetchDayEndMs ? sameDaySubtitle : laterSubtitle,
      rows: formattedBookings
        .filter(({startMs}) => startMs > startsAtMs)
        .slice(0, WIDGET_ROW_COUNT)
        .map(booking => buildRow(booking, startsAtMs)),
    };
  }

  const changeTimesMs = new Set([
    fetchedAtMs,
    fetchDayEndMs,
    ...formattedBookings.flatMap(({dayStartMs, startMs}) => [
      dayStartMs,
      startMs,
    ]),
  ]);
  const isTruncated = bookings.length === WIDGET_BOOKING_LIMIT;
  return {
    title: t('title'),
    emptyMessage: t(isTruncated ? 'openForMore' : 'empty'),
    entries: [...changeTimesMs]
      .filter(timeMs => timeMs >= fetchedAtMs)
      .sort((a, b) => a - b)
      .map(buildEntry),
  };
}
