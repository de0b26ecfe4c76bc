import {minutesInDay, minutesInHour} from 'date-fns/constants';

import type {MinuteSpan} from './wallClock';

/** The vertical offset in points of each minute of the day, from 0 to 1440 inclusive. */
export type TimeAxis = readonly number[];

interface TimeAxisSizes {
  hourHeight: number;
  minSpanHeight: number;
}

/** The axis is linear, except that it stretches each of `spans` to at least `minSpanHeight`. */
export function buildTimeAxis(
  spans: MinuteSpan[],
  {hourHeight, minSpanHeight}: TimeAxisSizes,
): TimeAxis {
  const minuteHeights = Array<number>(minutesInDay).fill(
    hourHeight / minutesInHour,
  );
  for (const {startMinute, endMinute} of spans) {
    const requiredHeight = minSpanHeight / (endMinute - startMinute);
    for (let minute = startMinute; minute < endMinute; minute++) {
      minuteHeights[minute] = Math.max(minuteHeights[minute], requiredHeight);
    }
  }

  const offsets = [0];
  minuteHeights.forEach((height, minute) =>
    offsets.push(offsets[minute] + height),
  );
  return offsets;
}

export function getSpanFrame(
  {startMinute, endMinute}: MinuteSpan,
  axis: TimeAxis,
): {top: number; height: number} {
  return {top: axis[startMinute], height: axis[endMinute] - axis[startMinute]};
}

/** `minute` may be fractional. */
export function convertMinuteToOffset(minute: number, axis: TimeAxis): number {
  const previousOffset = axis[Math.floor(minute)];
  const nextOffset = axis[Math.ceil(minute)];
  return previousOffset + (minute % 1) * (nextOffset - previousOffset);
}

/** Returns a fractional minute, clamped to the day. */
export function convertOffsetToMinute(offset: number, axis: TimeAxis): number {
  if (offset <= 0) {
    return 0;
  }
  if (offset >= axis[minutesInDay]) {
    return minutesInDay;
  }
  const minute = axis.findIndex(minuteOffset => minuteOffset > offset) - 1;
  return minute + (offset - axis[minute]) / (axis[minute + 1] - axis[minute]);
}
