import {isAfter} from 'date-fns';

import {
  generatedApi,
  type Booking,
  type BookingDetail,
} from '@core/api/generatedApi';
import {cacheCalendarBooking} from '@features/calendar';
import type {AppThunk, RootState} from '@shared/types';

export const bookingsApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getBooking: {
      // A slow refetch can arrive after the response of a later change.
      merge: (cached, fetched) =>
        isAfter(cached.updatedAt, fetched.updatedAt) ? cached : fetched,
    },
  },
});

/** Stores the response of a booking mutation, without waiting for its socket event. */
export function cacheBookingDetail(booking: BookingDetail): AppThunk {
  return dispatch => {
    dispatch(
      bookingsApi.util.upsertQueryEntries([
        {
          endpointName: 'getBooking',
          arg: {bookingId: booking.id},
          value: booking,
        },
      ]),
    );
    dispatch(cacheCalendarBooking(booking));
  };
}

export function patchBookingDetail(
  bookingId: string,
  changes: Partial<Booking>,
) {
  return bookingsApi.util.updateQueryData(
    'getBooking',
    {bookingId},
    booking => {
      Object.assign(booking, changes);
    },
  );
}

export function selectCalendarBooking(
  state: RootState,
  bookingId: string,
): Booking | undefined {
  const {getCalendar} = bookingsApi.endpoints;
  return bookingsApi.util
    .selectCachedArgsForQuery(state, 'getCalendar')
    .flatMap(range => getCalendar.select(range)(state).data?.bookings ?? [])
    .find(booking => booking.id === bookingId);
}
