import {minutesInHour} from 'date-fns/constants';

import {CONTROL_SIZES} from '@shared/constants';

import {GRID_LAYOUT, SHORT_BOOKING_THRESHOLD_MINUTES} from '../calendar.config';
import {getWorkSpans} from './columnLayout';
import type {Column} from './columnLayout';
import {isBookingEntry} from './entries';
import type {MinuteSpan} from './wallClock';

const DEFAULT_ACTIVE_SPAN = {
  startMinute: 8 * minutesInHour,
  endMinute: 18 * minutesInHour,
};

/** The visible share of the first column past the edge, which shows that the grid scrolls. */
const PARTIAL_COLUMN_FRACTION = 0.4;

export function getHourHeight(view: 'day' | 'week', columns: Column[]): number {
  const hasShortBooking = columns
    .flatMap(column => column.entries.filter(isBookingEntry))
    .some(
      entry =>
        entry.endMinute - entry.startMinute < SHORT_BOOKING_THRESHOLD_MINUTES,
    );
  if (hasShortBooking) {
    return GRID_LAYOUT.expandedHourHeight;
  }
  return view === 'day'
    ? GRID_LAYOUT.dayHourHeight
    : GRID_LAYOUT.weekHourHeight;
}

/** Half-hour slots where they are tall enough to tap, otherwise whole hours. */
export function getSlotMinutes(hourHeight: number): number {
  return hourHeight / 2 >= CONTROL_SIZES.touchTarget
    ? minutesInHour / 2
    : minutesInHour;
}

export function convertMinutesToPoints(
  minutes: number,
  hourHeight: number,
): number {
  return (minutes * hourHeight) / minutesInHour;
}

export function convertPointsToMinutes(
  points: number,
  hourHeight: number,
): number {
  return (points * minutesInHour) / hourHeight;
}

export function getSpanFrame(
  {startMinute, endMinute}: MinuteSpan,
  hourHeight: number,
): {top: number; height: number} {
  return {
    top: convertMinutesToPoints(startMinute, hourHeight),
    height: convertMinutesToPoints(endMinute - startMinute, hourHeight),
  };
}

/** Columns share `availableWidth`, and scroll horizontally rather than shrink below `minWidth`. */
export function fitColumns(
  columnCount: number,
  availableWidth: number,
  minWidth: number,
): {columnWidth: number; isScrollable: boolean} {
  if (availableWidth / columnCount >= minWidth) {
    return {columnWidth: availableWidth / columnCount, isScrollable: false};
  }
  const wholeColumnCount = Math.floor(
    availableWidth / minWidth - PARTIAL_COLUMN_FRACTION,
  );
  return {
    columnWidth: availableWidth / (wholeColumnCount + PARTIAL_COLUMN_FRACTION),
    isScrollable: true,
  };
}

/** The span that encloses the working hours and bookings of `columns`. */
export function getActiveSpan(columns: Column[]): MinuteSpan {
  const spans = columns.flatMap(column => [
    ...getWorkSpans(column),
    ...column.entries.filter(isBookingEntry),
  ]);
  if (spans.length === 0) {
    return DEFAULT_ACTIVE_SPAN;
  }
  return {
    startMinute: Math.min(...spans.map(span => span.startMinute)),
    endMinute: Math.max(...spans.map(span => span.endMinute)),
  };
}
