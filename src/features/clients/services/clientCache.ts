import {compareDesc, isAfter} from 'date-fns';

import {
  generatedApi,
  type Booking,
  type Client,
  type ClientRecord,
} from '@core/api/generatedApi';

const {updateQueryData, upsertQueryEntries} = generatedApi.util;

export function cacheClientRecord(client: ClientRecord) {
  return upsertQueryEntries([
    {endpointName: 'getClient', arg: {clientId: client.id}, value: client},
  ]);
}

export function patchClientRecord(client: Client) {
  return updateQueryData('getClient', {clientId: client.id}, record => {
    Object.assign(record, client);
  });
}

/** Adds or replaces `booking` in its client's record, unless that holds a newer version of it. */
export function cacheClientBooking(booking: Booking) {
  return updateQueryData('getClient', {clientId: booking.clientId}, record => {
    const cachedBooking = record.bookings.find(({id}) => id === booking.id);
    if (cachedBooking && isAfter(cachedBooking.updatedAt, booking.updatedAt)) {
      return;
    }

    const bookings = record.bookings
      .filter(({id}) => id !== booking.id)
      .concat(booking)
      .sort((a, b) => compareDesc(a.start, b.start));
    const countBookings = (status: Booking['status']) =>
      bookings.filter(item => item.status === status).length;
    record.bookings = bookings;
    record.attendedCount = countBookings('attended');
    record.noShowCount = countBookings('no_show');
  });
}
