/** The grid is drawn in the business's wall-clock time, as minutes since midnight. */

import {weakMapMemoize} from '@reduxjs/toolkit';
import {differenceInMinutes, subMinutes} from 'date-fns';
import {fromZonedTime} from 'date-fns-tz';
import {minutesInDay, minutesInHour} from 'date-fns/constants';

import {getZonedDate, getZonedTime} from '@shared/utils/dateFormatters';

import {addLocalDays} from './periods';

/** A half-open interval of one day. */
export interface MinuteSpan {
  startMinute: number;
  endMinute: number;
}

export interface DaySegment extends MinuteSpan {
  date: string;
  startsOnEarlierDay: boolean;
  endsOnLaterDay: boolean;
}

export interface WallClockTime {
  date: string;
  minute: number;
}

export const WHOLE_DAY: MinuteSpan = {startMinute: 0, endMinute: minutesInDay};

export const HOUR_START_MINUTES = Array.from(
  {length: minutesInDay / minutesInHour},
  (_, hour) => hour * minutesInHour,
);

const TRANSITION_SEARCH_STEP_MINUTES = 30;

/** `time` is `HH:mm`. */
export function parseMinuteOfDay(time: string): number {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * minutesInHour + minutes;
}

export function formatMinuteOfDay(minute: number): string {
  return [Math.floor(minute / minutesInHour), minute % minutesInHour]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

export function getWallClockTime(
  instant: Date | string,
  timezone: string,
): WallClockTime {
  return {
    date: getZonedDate(instant, timezone),
    minute: parseMinuteOfDay(getZonedTime(instant, timezone)),
  };
}

// A conversion calls Intl twice or more. Bookings share a few dozen instants per day.
export const getCachedWallClockTime = weakMapMemoize(getWallClockTime);

/** Like `getWallClockTime`, but midnight is minute 1440 of the day that it ends. */
export function getWallClockEnd(
  instant: string,
  timezone: string,
): WallClockTime {
  const end = getCachedWallClockTime(instant, timezone);
  return end.minute === 0
    ? {date: addLocalDays(end.date, -1), minute: minutesInDay}
    : end;
}

/** Returns the part of `interval` on each of `dates` that it overlaps. */
export function splitByDay(
  interval: {start: string; end: string},
  dates: string[],
  timezone: string,
): DaySegment[] {
  const start = getCachedWallClockTime(interval.start, timezone);
  const end = getWallClockEnd(interval.end, timezone);
  return dates
    .filter(date => start.date <= date && date <= end.date)
    .map(date => {
      const startsOnEarlierDay = start.date < date;
      const endsOnLaterDay = date < end.date;
      const startMinute = startsOnEarlierDay ? 0 : start.minute;
      let endMinute = endsOnLaterDay ? minutesInDay : end.minute;
      if (endMinute <= startMinute) {
        // The clocks went back during the interval.
        endMinute = Math.min(
          startMinute + differenceInMinutes(interval.end, interval.start),
          minutesInDay,
        );
      }
      return {date, startMinute, endMinute, startsOnEarlierDay, endsOnLaterDay};
    });
}

/** Returns the wall-clock times that do not exist on `date` because the clocks go forward. */
export function findSkippedSpan(
  date: string,
  timezone: string,
): MinuteSpan | null {
  const previousNoon = fromZonedTime(
    `${addLocalDays(date, -1)}T12:00`,
    timezone,
  );
  const noon = fromZonedTime(`${date}T12:00`, timezone);
  const skippedMinutes = minutesInDay - differenceInMinutes(noon, previousNoon);
  if (skippedMinutes <= 0) {
    return null;
  }

  // Step back from noon until the wall clock stops following elapsed time.
  let instant = noon;
  let endMinute = minutesInDay / 2;
  for (;;) {
    instant = subMinutes(instant, TRANSITION_SEARCH_STEP_MINUTES);
    const {minute} = getWallClockTime(instant, timezone);
    if (minute !== endMinute - TRANSITION_SEARCH_STEP_MINUTES) {
      return {startMinute: Math.max(endMinute - skippedMinutes, 0), endMinute};
    }
    endMinute = minute;
  }
}

/** Returns the parts of `span` that none of `removedSpans` covers. */
export function subtractSpans(
  span: MinuteSpan,
  removedSpans: MinuteSpan[],
): MinuteSpan[] {
  let remainingSpans = [span];
  for (const removed of removedSpans) {
    remainingSpans = remainingSpans
      .flatMap(({startMinute, endMinute}) => [
        {startMinute, endMinute: Math.min(endMinute, removed.startMinute)},
        {startMinute: Math.max(startMinute, removed.endMinute), endMinute},
      ])
      .filter(({startMinute, endMinute}) => startMinute < endMinute);
  }
  return remainingSpans;
}
