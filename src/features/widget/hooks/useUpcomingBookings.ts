import {useEffect, useState} from 'react';
import {useListUpcomingBookingsQuery} from '@core/api/generatedApi';
import {useRealtimeEvent} from '@core/realtime';
import {REFETCH_OPTIONS} from '@shared/hooks';
import {
  WIDGET_BOOKING_LIMIT,
  WIDGET_POLLING_INTERVAL_MS,
} from '../widget.config';

/** Events cause a refetch, not a patch: a booking that leaves the list admits one beyond the limit. */
export function useUpcomingBookings() {
  const [isStale, setIsStale] = useState(false);
  const {currentData, fulfilledTimeStamp, isFetching, refetch} =
    useListUpcomingBookingsQuery(
      {limit: WIDGET_BOOKING_LIMIT},
      {
        ...REFETCH_OPTIONS,
        pollingInterval: WIDGET_POLLING_INTERVAL_MS,
        skipPollingIfUnfocused: true,
      },
    );
  const bookings = currentData?.items;

  useRealtimeEvent('booking.updated', () => setIsStale(true));
  useRealtimeEvent('client.updated', client => {
    if (bookings?.some(booking => booking.clientId === client.id)) {
      setIsStale(true);
    }
  });

  useEffect(() => {
    // RTK Query ignores `refetch` during a request, whose response may predate the event.
    if (isStale && !isFetching) {
      setIsStale(false);
      refetch();
    }
  }, [isStale, isFetching, refetch]);

  return {bookings, fetchedAtMs: fulfilledTimeStamp};
}
