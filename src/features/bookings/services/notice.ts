import {isFuture} from 'date-fns';

import type {Booking} from '@core/api/generatedApi';

/** A confirmation is useful until the booking starts, and a cancellation until it would have ended. */
export function canNotifyClient({status, start, end}: Booking): boolean {
  return (
    (status === 'scheduled' && isFuture(start)) ||
    (status === 'cancelled' && isFuture(end))
  );
}
