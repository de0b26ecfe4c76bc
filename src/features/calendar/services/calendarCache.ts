import {isAfter} from 'date-fns';

import {generatedApi} from '@core/api/generatedApi';
import type {
  Booking,
  Calendar,
  Client,
  GetCalendarApiArg,
  TimeBlock,
} from '@core/api/generatedApi';
import {selectAccount} from '@shared/hooks';
import type {AppThunk} from '@shared/types';

import {getWallClockEnd, getWallClockTime} from './wallClock';

type RangePredicate = (item: Booking | TimeBlock) => boolean;

function overlapsRange(
  {start, end}: Booking | TimeBlock,
  range: GetCalendarApiArg,
  timezone: string,
): boolean {
  return (
    getWallClockTime(start, timezone).date <= range.to &&
    getWallClockEnd(end, timezone).date >= range.from
  );
}

/** Applies `update` to the draft of every cached date range. */
function updateCachedRanges(
  update: (calendar: Calendar, isInRange: RangePredicate) => void,
): AppThunk {
  return (dispatch, getState) => {
    const timezone = selectAccount(getState())?.business.timezone;
    if (timezone === undefined) {
      return;
    }
    for (const range of generatedApi.util.selectCachedArgsForQuery(
      getState(),
      'getCalendar',
    )) {
      dispatch(
        generatedApi.util.updateQueryData('getCalendar', range, calendar =>
          update(calendar, item => overlapsRange(item, range, timezone)),
        ),
      );
    }
  };
}

function removeById(items: {id: string}[], id: string): void {
  const index = items.findIndex(item => item.id === id);
  if (index !== -1) {
    items.splice(index, 1);
  }
}

/** Adds, replaces or moves `booking`, unless the cache holds a newer version of it. */
export function cacheCalendarBooking(booking: Booking): AppThunk {
  return updateCachedRanges(({bookings}, isInRange) => {
    const cachedBooking = bookings.find(({id}) => id === booking.id);
    if (cachedBooking && isAfter(cachedBooking.updatedAt, booking.updatedAt)) {
      return;
    }
    removeById(bookings, booking.id);
    if (isInRange(booking)) {
      bookings.push(booking);
    }
  });
}

export function cacheTimeBlock(timeBlock: TimeBlock): AppThunk {
  return updateCachedRanges(({timeBlocks}, isInRange) => {
    removeById(timeBlocks, timeBlock.id);
    if (isInRange(timeBlock)) {
      timeBlocks.push(timeBlock);
    }
  });
}

export function removeCachedTimeBlock(timeBlockId: string): AppThunk {
  return updateCachedRanges(({timeBlocks}) =>
    removeById(timeBlocks, timeBlockId),
  );
}

export function updateCachedClient({id, name, phone}: Client): AppThunk {
  return updateCachedRanges(({bookings}) => {
    for (const booking of bookings) {
      if (booking.clientId === id) {
        booking.client = {id, name, phone};
      }
    }
  });
}
