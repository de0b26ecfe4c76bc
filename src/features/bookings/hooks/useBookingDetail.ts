import {getErrorCode} from '@core/api/apiError';
import type {BookingDetail} from '@core/api/generatedApi';
import {useRealtimeEvent} from '@core/realtime';
import {useAppSelector, useLiveQueryOptions} from '@shared/hooks';

import {bookingsApi, selectCalendarBooking} from '../services/bookingCache';

export function useBookingDetail(bookingId: string) {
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

  // An event does not include the booking's history.
  useRealtimeEvent('booking.updated', ({id}) => {
    if (id === bookingId) {
      refetch();
    }
  });
  useRealtimeEvent('client.updated', ({id}) => {
    if (id === booking?.clientId) {
      refetch();
    }
  });

  const isMissing = getErrorCode(error) === 'not_found';
  return {booking: isMissing ? undefined : booking, error, refetch};
}
