import {useGetAvailabilityQuery} from '@core/api/generatedApi';
import {useRealtimeEvent} from '@core/realtime';
import {useLiveQueryOptions} from '@shared/hooks';

import type {Slot} from '../services/slot';

export function useFreeTimes(
  {professionalId, date, durationMinutes}: Slot,
  excludedBookingId?: string,
) {
  const {currentData, isError, isFetching, refetch} = useGetAvailabilityQuery(
    {professionalId, date, durationMinutes, excludedBookingId},
    useLiveQueryOptions(),
  );

  // Not filtered by professional: the event of a moved booking does not name the slot it freed.
  useRealtimeEvent('booking.updated', refetch);
  useRealtimeEvent('time_block.updated', refetch);
  useRealtimeEvent('time_block.deleted', refetch);

  return {
    startTimes: currentData?.items.map(({startTime}) => startTime),
    isError,
    isFetching,
    refetch,
  };
}
