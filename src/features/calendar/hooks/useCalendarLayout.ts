import {daysInWeek} from 'date-fns/constants';

import {GRID_LAYOUT, NARROW_COLUMN_MAX_FONT_SCALE} from '../calendar.config';
import type {CalendarView} from '../services/periods';
import {useGridSize} from './useGridSize';

export type CalendarLayout = 'day' | 'weekGrid' | 'weekList' | 'month';

/** Week is a time grid only if that is readable: one professional, and columns wide enough for a time. */
export function useCalendarLayout(
  view: CalendarView,
  professionalCount: number,
): CalendarLayout {
  const {availableWidth, scale} = useGridSize();
  if (view !== 'week') {
    return view;
  }
  const minColumnWidth =
    GRID_LAYOUT.minWeekColumnWidth *
    Math.min(scale, NARROW_COLUMN_MAX_FONT_SCALE);
  return professionalCount === 1 &&
    availableWidth / daysInWeek >= minColumnWidth
    ? 'weekGrid'
    : 'weekList';
}
