import {useBusiness, usePeriodicPrefetch} from '@shared/hooks';

import {CALENDAR_PREFETCH} from '../calendar.config';
import {prefetchCalendar} from '../services/calendarPrefetch';

/** Keeps the calendar readable offline, even if its tab is never opened. */
export function useCalendarPrefetch(): void {
  const {timezone} = useBusiness();
  usePeriodicPrefetch(
    isCancelled => prefetchCalendar(timezone, isCancelled),
    CALENDAR_PREFETCH,
  );
}
