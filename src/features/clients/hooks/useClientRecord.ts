import {getErrorCode} from '@core/api/apiError';
import {useGetClientQuery} from '@core/api/generatedApi';
import {useRealtimeEvent} from '@core/realtime';
import {useAppDispatch, useLiveQueryOptions} from '@shared/hooks';

import {cacheClientBooking, patchClientRecord} from '../services/clientCache';

export function useClientRecord(clientId: string) {
  const dispatch = useAppDispatch();
  const {currentData, error, refetch} = useGetClientQuery(
    {clientId},
    useLiveQueryOptions(),
  );

  useRealtimeEvent('client.updated', client =>
    dispatch(patchClientRecord(client)),
  );
  useRealtimeEvent('booking.updated', booking =>
    dispatch(cacheClientBooking(booking)),
  );

  const isDeleted = getErrorCode(error) === 'not_found';
  return {client: isDeleted ? undefined : currentData, error, refetch};
}
