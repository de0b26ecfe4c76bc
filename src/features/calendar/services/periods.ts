/** Arithmetic on `yyyy-MM-dd` dates. They have no timezone, so the device's does not affect it. */

import {
  addDays,
  addMonths,
  eachDayOfInterval,
  endOfISOWeek,
  endOfMonth,
  format,
  parseISO,
  startOfISOWeek,
  startOfMonth,
} from 'date-fns';
import {daysInWeek} from 'date-fns/constants';

import type {GetCalendarApiArg} from '@core/api/generatedApi';

export const CALENDAR_VIEWS = ['day', 'week', 'month'] as const;

export type CalendarView = (typeof CALENDAR_VIEWS)[number];

/** -1 is the previous period and 1 the next. */
export type PeriodOffset = -1 | 1;

function formatLocalDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

function listWholeWeeks(first: Date, last: Date): string[] {
  return eachDayOfInterval({
    start: startOfISOWeek(first),
    end: endOfISOWeek(last),
  }).map(formatLocalDate);
}

export function addLocalDays(date: string, dayCount: number): string {
  return formatLocalDate(addDays(parseISO(date), dayCount));
}

export function shiftPeriod(
  view: CalendarView,
  date: string,
  offset: PeriodOffset,
): string {
  switch (view) {
    case 'day':
      return addLocalDays(date, offset);
    case 'week':
      return addLocalDays(date, offset * daysInWeek);
    case 'month':
      return formatLocalDate(addMonths(parseISO(date), offset));
  }
}

/** The whole weeks, from Monday, that `view` loads. Day loads its week, which its strip shows. */
export function getLoadedDates(view: CalendarView, date: string): string[] {
  const day = parseISO(date);
  return view === 'month'
    ? listWholeWeeks(startOfMonth(day), endOfMonth(day))
    : listWholeWeeks(day, day);
}

/** The argument, and so the cache key, of the `getCalendar` query that `view` needs. */
export function getLoadedRange(
  view: CalendarView,
  date: string,
): GetCalendarApiArg {
  const dates = getLoadedDates(view, date);
  return {from: dates[0], to: dates[dates.length - 1]};
}

export function splitIntoWeeks(dates: string[]): string[][] {
  return Array.from({length: dates.length / daysInWeek}, (_, index) =>
    dates.slice(index * daysInWeek, (index + 1) * daysInWeek),
  );
}
