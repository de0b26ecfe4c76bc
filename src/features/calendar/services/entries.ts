import type {
  Booking,
  Calendar,
  Professional,
  TimeBlock,
} from '@core/api/generatedApi';

import {splitByDay} from './wallClock';
import type {DaySegment} from './wallClock';

interface BaseEntry extends DaySegment {
  /** The id of the booking or time block. It is unique within a day. */
  id: string;
  professionalId: string;
}

export interface BookingEntry extends BaseEntry {
  kind: 'booking';
  booking: Booking;
}

export interface TimeBlockEntry extends BaseEntry {
  kind: 'timeBlock';
  timeBlock: TimeBlock;
}

/** The part of a booking or a time block that falls on one day. */
export type CalendarEntry = BookingEntry | TimeBlockEntry;

export function isBookingEntry(entry: CalendarEntry): entry is BookingEntry {
  return entry.kind === 'booking';
}

export function isCancelledEntry(entry: CalendarEntry): boolean {
  return isBookingEntry(entry) && entry.booking.status === 'cancelled';
}

/** Returns the entries of `calendar` on `dates`, in chronological order. */
export function buildEntries(
  {bookings, timeBlocks}: Calendar,
  dates: string[],
  timezone: string,
): CalendarEntry[] {
  const buildBaseEntries = (item: Booking | TimeBlock): BaseEntry[] =>
    splitByDay(item, dates, timezone).map(segment => ({
      ...segment,
      id: item.id,
      professionalId: item.professionalId,
    }));

  const bookingEntries = bookings.flatMap(booking =>
    buildBaseEntries(booking).map((entry): CalendarEntry => ({
      ...entry,
      kind: 'booking',
      booking,
    })),
  );
  const timeBlockEntries = timeBlocks.flatMap(timeBlock =>
    buildBaseEntries(timeBlock).map((entry): CalendarEntry => ({
      ...entry,
      kind: 'timeBlock',
      timeBlock,
    })),
  );

  return [...bookingEntries, ...timeBlockEntries].sort(
    (a, b) =>
      dates.indexOf(a.date) - dates.indexOf(b.date) ||
      a.startMinute - b.startMinute,
  );
}

/** A booking that spans several days is listed once. */
export function listCancelledBookings(entries: CalendarEntry[]): Booking[] {
  const bookings = entries
    .filter(isBookingEntry)
    .filter(isCancelledEntry)
    .map(entry => entry.booking);
  return [...new Set(bookings)];
}

/** An inactive professional is shown only in a period in which they have one of `entries`. */
export function filterVisibleProfessionals(
  professionals: Professional[],
  entries: CalendarEntry[],
): Professional[] {
  return professionals.filter(
    ({id, active}) =>
      active || entries.some(entry => entry.professionalId === id),
  );
}
