import {getISODay, parseISO} from 'date-fns';

import type {Professional} from '@core/api/generatedApi';

import type {CalendarEntry} from './entries';
import {parseMinuteOfDay, subtractSpans, WHOLE_DAY} from './wallClock';
import type {MinuteSpan} from './wallClock';

/** One professional's day. */
export interface Column {
  date: string;
  professional: Professional;
  entries: CalendarEntry[];
}

export interface PositionedEntry {
  entry: CalendarEntry;
  laneIndex: number;
  laneCount: number;
}

export function buildColumn(
  date: string,
  professional: Professional,
  entries: CalendarEntry[],
): Column {
  return {
    date,
    professional,
    entries: entries.filter(
      entry => entry.date === date && entry.professionalId === professional.id,
    ),
  };
}

export function getWorkSpans({date, professional}: Column): MinuteSpan[] {
  const weekday = getISODay(parseISO(date));
  return professional.workHours
    .filter(interval => interval.weekday === weekday)
    .map(({start, end}) => ({
      startMinute: parseMinuteOfDay(start),
      endMinute: parseMinuteOfDay(end),
    }));
}

export function getOffHourSpans(column: Column): MinuteSpan[] {
  return subtractSpans(WHOLE_DAY, getWorkSpans(column));
}

function groupOverlapping(entries: CalendarEntry[]): CalendarEntry[][] {
  const groups: CalendarEntry[][] = [];
  let groupEndMinute = 0;
  for (const entry of entries) {
    if (entry.startMinute >= groupEndMinute) {
      groups.push([]);
    }
    groups[groups.length - 1].push(entry);
    groupEndMinute = Math.max(groupEndMinute, entry.endMinute);
  }
  return groups;
}

/**
 * Places overlapping `entries`, which must be sorted by start, side by side. Time blocks can
 * overlap each other, and so can bookings in a repeated daylight saving hour.
 */
export function positionEntries(entries: CalendarEntry[]): PositionedEntry[] {
  return groupOverlapping(entries).flatMap(group => {
    const laneEndMinutes: number[] = [];
    const positions = group.map(entry => {
      const {startMinute, endMinute} = entry;
      const freeLaneIndex = laneEndMinutes.findIndex(
        laneEnd => laneEnd <= startMinute,
      );
      const laneIndex =
        freeLaneIndex === -1 ? laneEndMinutes.length : freeLaneIndex;
      laneEndMinutes[laneIndex] = endMinute;
      return {entry, laneIndex};
    });
    return positions.map(position => ({
      ...position,
      laneCount: laneEndMinutes.length,
    }));
  });
}
