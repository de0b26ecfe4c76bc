import {useRealtimeEvent} from '@core/realtime';
import {useAppDispatch} from '@shared/hooks';

import {
  cacheCalendarBooking,
  cacheTimeBlock,
  removeCachedTimeBlock,
  updateCachedClient,
} from '../services/calendarCache';

/** Patches the cached calendar ranges from socket events. */
export function useCalendarSync(): void {
  const dispatch = useAppDispatch();
  useRealtimeEvent('booking.updated', booking =>
    dispatch(cacheCalendarBooking(booking)),
  );
  useRealtimeEvent('time_block.updated', timeBlock =>
    dispatch(cacheTimeBlock(timeBlock)),
  );
  useRealtimeEvent('time_block.deleted', ({id}) =>
    dispatch(removeCachedTimeBlock(id)),
  );
  useRealtimeEvent('client.updated', client =>
    dispatch(updateCachedClient(client)),
  );
}
