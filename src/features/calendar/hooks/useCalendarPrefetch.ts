import {useEffect} from 'react';

import {useAppDispatch, useBusiness, useIsForeground} from '@shared/hooks';

import {CALENDAR_PREFETCH} from '../calendar.config';
import {prefetchCalendar} from '../services/calendarPrefetch';

/** Keeps the calendar readable offline, even if its tab is never opened. */
export function useCalendarPrefetch(): void {
  const dispatch = useAppDispatch();
  const {timezone} = useBusiness();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isForeground) {
      return;
    }
    const controller = new AbortController();
    const runPrefetch = () =>
      dispatch(prefetchCalendar(timezone, controller.signal));
    const initialTimer = setTimeout(
      runPrefetch,
      CALENDAR_PREFETCH.initialDelayMs,
    );
    const intervalTimer = setInterval(
      runPrefetch,
      CALENDAR_PREFETCH.checkIntervalMs,
    );

    return () => {
      controller.abort();
      clearTimeout(initialTimer);
      clearInterval(intervalTimer);
    };
  }, [dispatch, timezone, isForeground]);
}
