/** The active hours of a grid are its working day, breaks included, and its bookings. */

import {minutesInHour} from 'date-fns/constants';

import {getWorkSpans} from './columnLayout';
import type {Column} from './columnLayout';
import {isBookingEntry} from './entries';
import type {MinuteSpan} from './wallClock';

const DEFAULT_ACTIVE_SPAN = {
  startMinute: 8 * minutesInHour,
  endMinute: 18 * minutesInHour,
};

function getEnclosingSpan(spans: MinuteSpan[]): MinuteSpan {
  return {
    startMinute: Math.min(...spans.map(span => span.startMinute)),
    endMinute: Math.max(...spans.map(span => span.endMinute)),
  };
}

function listBookingSpans(columns: Column[]): MinuteSpan[] {
  return columns.flatMap(column => column.entries.filter(isBookingEntry));
}

function listActiveSpans(columns: Column[]): MinuteSpan[] {
  const workSpans = columns.flatMap(getWorkSpans);
  const bookingSpans = listBookingSpans(columns);
  if (workSpans.length > 0) {
    return [getEnclosingSpan(workSpans), ...bookingSpans];
  }
  return bookingSpans.length > 0 ? bookingSpans : [DEFAULT_ACTIVE_SPAN];
}

/** The span from the first active minute of `columns` to the last. */
export function getActiveSpan(columns: Column[]): MinuteSpan {
  return getEnclosingSpan(listActiveSpans(columns));
}

/** Returns the start of the last booking that starts before `minute`, or `minute` if there is none. */
export function getLastBookingStart(columns: Column[], minute: number): number {
  const startMinutes = listBookingSpans(columns)
    .map(span => span.startMinute)
    .filter(startMinute => startMinute < minute);
  return startMinutes.length > 0 ? Math.max(...startMinutes) : minute;
}

/** Returns `minute` itself if it is within the active hours. */
export function getNearestActiveMinute(
  columns: Column[],
  minute: number,
): number {
  const [nearestMinute] = listActiveSpans(columns)
    .map(span => Math.min(Math.max(minute, span.startMinute), span.endMinute))
    .sort((a, b) => Math.abs(a - minute) - Math.abs(b - minute));
  return nearestMinute;
}
