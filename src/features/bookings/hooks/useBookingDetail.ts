import {isAfter} from 'date-fns';

import {getErrorCode} from '@core/api/apiError';
import type {BookingDetail} from '@core/api/generatedApi';
import {useRealtimeEvent} from '@core/realtime';
import {
  useAppDispatch,
  useAppSelector,
  useLiveQueryOptions,
} from '@shared/hooks';

import {
  bookingsApi,
  patchBookingDetail,
  selectCalendarBooking,
} from '../services/bookingCache';

export function useBookingDetail(bookingId: string) {
  const dispatch = useAppDispatch();
  const {currentData, error, refetch} = bookingsApi.useGetBookingQuery(
    {bookingId},
    useLiveQueryOptions(),
  );
  // The calendar's copy shows at once, and also offline.
  const calendarBooking = useAppSelector(state =>
    currentData ? undefined : selectCalendarBooking(state, bookingId),
  );
  const booking: BookingDetail | undefined = calendarBooking
    ? {...calendarBooking, history: [], conversation: null}
    : currentData;

  useRealtimeEvent('booking.updated', updatedBooking => {
    const isCached =
      currentData && !isAfter(updatedBooking.updatedAt, currentData.updatedAt);
    if (updatedBooking.id === bookingId && !isCached) {
      dispatch(patchBookingDetail(bookingId, updatedBooking));
      // The event does not include the booking's history.
      refetch();
    }
  });
  useRealtimeEvent('client.updated', ({id, name, phone}) => {
    if (id === booking?.clientId) {
      dispatch(patchBookingDetail(bookingId, {client: {id, name, phone}}));
    }
  });

  const isMissing = getErrorCode(error) === 'not_found';
  return {booking: isMissing ? undefined : booking, error, refetch};
}
