import {generatedApi} from '@core/api/generatedApi';
import {selectIsOffline} from '@core/connectivity/connectivitySlice';
import type {AppThunk} from '@shared/types';
import {getZonedDate} from '@shared/utils/dateFormatters';

import {CALENDAR_PREFETCH} from '../calendar.config';
import {getLoadedRange, shiftPeriod} from './periods';

const {endpoints, util} = generatedApi;

function isFresh({
  fulfilledTimeStamp = 0,
}: {
  fulfilledTimeStamp?: number;
}): boolean {
  return Date.now() - fulfilledTimeStamp < CALENDAR_PREFETCH.maxAgeMs;
}

/** Fetches the professionals, the current week and the next week, unless all three are fresh. */
export function prefetchCalendar(
  timezone: string,
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // The requests of the visible screen have priority.
    await Promise.all(dispatch(util.getRunningQueriesThunk()));

    const today = getZonedDate(new Date(), timezone);
    const currentWeek = getLoadedRange('week', today);
    const nextWeek = getLoadedRange('week', shiftPeriod('week', today, 1));
    const cacheEntries = [
      endpoints.listProfessionals.select()(getState()),
      endpoints.getCalendar.select(currentWeek)(getState()),
      endpoints.getCalendar.select(nextWeek)(getState()),
    ];
    if (cacheEntries.every(isFresh)) {
      return;
    }

    // `currentWeek` is last because a full offline cache stores its newest entries.
    for (const prefetch of [
      util.prefetch('listProfessionals', undefined, {force: true}),
      util.prefetch('getCalendar', nextWeek, {force: true}),
      util.prefetch('getCalendar', currentWeek, {force: true}),
    ]) {
      if (signal.aborted || selectIsOffline(getState())) {
        return;
      }
      await dispatch(prefetch);
    }
  };
}
