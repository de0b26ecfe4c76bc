import {useFocusEffect} from '@react-navigation/native';
import {compareDesc, isAfter} from 'date-fns';
import {useCallback, useState} from 'react';
import type {Booking} from '@core/api/generatedApi';

/**
 * Keeps a marked booking in the list until Today loses focus. It can then be
 * undone, and the next row does not move under the user's finger.
 */
export function useAttendanceBookings(unmarkedBookings: Booking[]) {
  const [pinnedBookings, setPinnedBookings] = useState<Record<string, Booking>>(
    {},
  );
  useFocusEffect(useCallback(() => () => setPinnedBookings({}), []));

  const bookingsById = {...pinnedBookings};
  for (const booking of unmarkedBookings) {
    const pinnedBooking = pinnedBookings[booking.id];
    if (!pinnedBooking || isAfter(booking.updatedAt, pinnedBooking.updatedAt)) {
      bookingsById[booking.id] = booking;
    }
  }

  return {
    bookings: Object.values(bookingsById).sort(
      (a, b) => compareDesc(a.start, b.start) || a.id.localeCompare(b.id),
    ),
    pinBooking: (booking: Booking) =>
      setPinnedBookings(current => ({...current, [booking.id]: booking})),
  };
}
