import {differenceInCalendarDays, parseISO} from 'date-fns';
import {minutesInDay, minutesInHour} from 'date-fns/constants';

import {getApiError} from '@core/api/apiError';
import type {Booking, TimeBlockInput} from '@core/api/generatedApi';

import {TIME_BLOCK_LIMITS} from '../calendar.config';
import {addLocalDays} from './periods';
import {formatMinuteOfDay, parseMinuteOfDay} from './wallClock';
import type {WallClockTime} from './wallClock';

const DEFAULT_START_TIME = '09:00';
const DEFAULT_DURATION_MINUTES = 60;

export interface TimeBlockFormValues {
  professionalId: string;
  date: string;
  endDate: string;
  allDay: boolean;
  startTime: string;
  endTime: string;
}

export type TimeBlockPrefill = Pick<
  TimeBlockFormValues,
  'professionalId' | 'date' | 'startTime'
>;

export interface TimeBlockFormErrors {
  endDate?: 'endDateBeforeStart' | 'rangeTooLong';
  endTime?: 'endNotAfterStart';
}

function getEnd(
  date: string,
  startTime: string,
  durationMinutes: number,
): Pick<TimeBlockFormValues, 'endDate' | 'endTime'> {
  const endMinute = parseMinuteOfDay(startTime) + durationMinutes;
  return {
    endDate: addLocalDays(date, Math.floor(endMinute / minutesInDay)),
    endTime: formatMinuteOfDay(endMinute % minutesInDay),
  };
}

function getEndDayOffset({date, endDate}: TimeBlockFormValues): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(date));
}

/** A future `selectedDate` starts in the morning. Any other gives the next whole hour after `now`. */
export function getDefaultStart(
  selectedDate: string,
  now: WallClockTime,
): Pick<TimeBlockPrefill, 'date' | 'startTime'> {
  if (selectedDate > now.date) {
    return {date: selectedDate, startTime: DEFAULT_START_TIME};
  }
  const {endDate, endTime} = getEnd(
    now.date,
    formatMinuteOfDay(now.minute),
    minutesInHour - (now.minute % minutesInHour),
  );
  return {date: endDate, startTime: endTime};
}

export function buildInitialValues(
  prefill: TimeBlockPrefill,
): TimeBlockFormValues {
  return {
    ...prefill,
    ...getEnd(prefill.date, prefill.startTime, DEFAULT_DURATION_MINUTES),
    allDay: false,
  };
}

/** A single-day block moves as a whole. A range keeps its end date while that is still valid. */
export function changeDate(
  values: TimeBlockFormValues,
  date: string,
): TimeBlockFormValues {
  const keepsEndDate = values.endDate !== values.date && values.endDate >= date;
  return {...values, date, endDate: keepsEndDate ? values.endDate : date};
}

/** A block shorter than a day keeps its duration. */
export function changeStartTime(
  values: TimeBlockFormValues,
  startTime: string,
): TimeBlockFormValues {
  const durationMinutes =
    getEndDayOffset(values) * minutesInDay +
    parseMinuteOfDay(values.endTime) -
    parseMinuteOfDay(values.startTime);
  const keepsDuration = durationMinutes > 0 && durationMinutes < minutesInDay;
  return {
    ...values,
    startTime,
    ...(keepsDuration && getEnd(values.date, startTime, durationMinutes)),
  };
}

/** An end at midnight does not make the day that follows it a blocked day. */
export function changeAllDay(
  values: TimeBlockFormValues,
  allDay: boolean,
): TimeBlockFormValues {
  const endsAtMidnight =
    values.endTime === '00:00' && values.endDate > values.date;
  return {
    ...values,
    allDay,
    endDate:
      allDay && endsAtMidnight
        ? addLocalDays(values.endDate, -1)
        : values.endDate,
  };
}

export function validateTimeBlock(
  values: TimeBlockFormValues,
): TimeBlockFormErrors {
  const endDayOffset = getEndDayOffset(values);
  if (endDayOffset < 0) {
    return {endDate: 'endDateBeforeStart'};
  }
  if (endDayOffset >= TIME_BLOCK_LIMITS.dayCount) {
    return {endDate: 'rangeTooLong'};
  }
  if (
    !values.allDay &&
    endDayOffset === 0 &&
    values.endTime <= values.startTime
  ) {
    return {endTime: 'endNotAfterStart'};
  }
  return {};
}

export function buildTimeBlockInput(
  {startTime, endTime, ...values}: TimeBlockFormValues,
  note: string,
): TimeBlockInput {
  return {
    ...values,
    ...(!values.allDay && {startTime, endTime}),
    note: note.trim() || null,
  };
}

/** Returns the bookings listed by a `time_block_conflict` error, and none for another `error`. */
export function getConflictingBookings(error: unknown): Booking[] {
  const apiError = getApiError(error);
  return apiError?.code === 'time_block_conflict'
    ? (apiError.details as {bookings: Booking[]}).bookings
    : [];
}
