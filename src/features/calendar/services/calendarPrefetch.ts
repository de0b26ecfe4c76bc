import {generatedApi} from '@core/api/generatedApi';
import {isPrefetchDue} from '@core/api/isPrefetchDue';
import type {AppThunk, RootState} from '@shared/types';
import {getZonedDate} from '@shared/utils/dateFormatters';

import {CALENDAR_PREFETCH} from '../calendar.config';
import {getLoadedRange, shiftPeriod} from './periods';

const {endpoints, util} = generatedApi;

/** Fetches the professionals, the current week and the next week, one request at a time. */
export function prefetchCalendar(
  timezone: string,
  isCancelled: () => boolean,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const shouldFetch = (selectEntry: (state: RootState) => object) =>
      !isCancelled() &&
      isPrefetchDue(selectEntry(getState()), CALENDAR_PREFETCH.maxAgeMs);
    const today = getZonedDate(new Date(), timezone);
    const currentWeek = getLoadedRange('week', today);
    const nextWeek = getLoadedRange('week', shiftPeriod('week', today, 1));

    if (shouldFetch(endpoints.listProfessionals.select())) {
      await dispatch(
        util.prefetch('listProfessionals', undefined, {force: true}),
      );
    }
    if (shouldFetch(endpoints.getCalendar.select(currentWeek))) {
      await dispatch(util.prefetch('getCalendar', currentWeek, {force: true}));
    }
    if (shouldFetch(endpoints.getCalendar.select(nextWeek))) {
      await dispatch(util.prefetch('getCalendar', nextWeek, {force: true}));
      // Lowers the week's priority in the offline cache until the Calendar refetches it.
      dispatch(
        util.updateQueryData('getCalendar', nextWeek, calendar => ({
          ...calendar,
          isPrefetched: true,
        })),
      );
    }
  };
}
