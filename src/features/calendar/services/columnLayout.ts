import {getISODay, parseISO} from 'date-fns';
import {minutesInDay} from 'date-fns/constants';

import type {Professional} from '@core/api/generatedApi';

import {MIN_ENTRY_MINUTES} from '../calendar.config';
import type {CalendarEntry} from './entries';
import {parseMinuteOfDay, subtractSpans, WHOLE_DAY} from './wallClock';
import type {MinuteSpan} from './wallClock';

/** One professional's day. */
export interface Column {
  date: string;
  professional: Professional;
  entries: CalendarEntry[];
}

export interface PositionedEntry extends MinuteSpan {
  entry: CalendarEntry;
  laneIndex: number;
  laneCount: number;
  /** Free time that directly follows the entry. */
  freeMinutesAfter: number;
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

/** Divides the day into slots of `slotMinutes` and returns their unoccupied parts. */
export function getFreeSlots(
  occupiedSpans: MinuteSpan[],
  slotMinutes: number,
): MinuteSpan[] {
  return Array.from(
    {length: minutesInDay / slotMinutes},
    (_, index) => index * slotMinutes,
  ).flatMap(startMinute =>
    subtractSpans(
      {startMinute, endMinute: startMinute + slotMinutes},
      occupiedSpans,
    ),
  );
}

function getDrawnEndMinute({startMinute, endMinute}: MinuteSpan): number {
  return Math.max(endMinute, startMinute + MIN_ENTRY_MINUTES);
}

function groupOverlapping(entries: CalendarEntry[]): CalendarEntry[][] {
  const groups: CalendarEntry[][] = [];
  let groupEndMinute = 0;
  for (const entry of entries) {
    if (entry.startMinute >= groupEndMinute) {
      groups.push([]);
    }
    groups[groups.length - 1].push(entry);
    groupEndMinute = Math.max(groupEndMinute, getDrawnEndMinute(entry));
  }
  return groups;
}

/**
 * Places overlapping `entries`, which must be sorted by start, side by side. Time blocks can
 * overlap each other, and so can very short bookings and those in a repeated daylight saving hour.
 */
export function positionEntries(entries: CalendarEntry[]): PositionedEntry[] {
  return groupOverlapping(entries).flatMap(group => {
    const laneEndMinutes: number[] = [];
    const positions = group.map(entry => {
      const {startMinute} = entry;
      const endMinute = getDrawnEndMinute(entry);
      const freeLaneIndex = laneEndMinutes.findIndex(
        laneEnd => laneEnd <= startMinute,
      );
      const laneIndex =
        freeLaneIndex === -1 ? laneEndMinutes.length : freeLaneIndex;
      laneEndMinutes[laneIndex] = endMinute;
      const nextStartMinute =
        entries.find(other => other.startMinute >= endMinute)?.startMinute ??
        Infinity;
      return {
        entry,
        startMinute,
        endMinute,
        laneIndex,
        freeMinutesAfter: nextStartMinute - endMinute,
      };
    });
    return positions.map(position => ({
      ...position,
      laneCount: laneEndMinutes.length,
    }));
  });
}
