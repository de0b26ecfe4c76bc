import {createContext, useContext} from 'react';

import type {TimeBlock} from '@core/api/generatedApi';
import type {StackRouteParams} from '@shared/types';

import type {TimeBlockPrefill} from '../services/timeBlockForm';

/** What a slot, block or day can do when pressed. */
export interface CalendarActions {
  startBooking(prefill: StackRouteParams['NewBooking']): void;
  openBooking(bookingId: string): void;
  startTimeBlock(prefill: TimeBlockPrefill): void;
  openTimeBlock(timeBlock: TimeBlock): void;
  openDay(date: string): void;
}

export const CalendarActionsContext = createContext<CalendarActions | null>(
  null,
);

export function useCalendarActions(): CalendarActions {
  const actions = useContext(CalendarActionsContext);
  if (actions === null) {
    throw new Error(
      'useCalendarActions requires a CalendarActionsContext ancestor',
    );
  }
  return actions;
}
