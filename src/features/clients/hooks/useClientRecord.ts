import {getErrorCode} from '@core/api/apiError';
import {useGetClientQuery} from '@core/api/generatedApi';
import {useRealtimeEvent} from '@core/realtime';
import {useLiveQueryOptions} from '@shared/hooks';

export function useClientRecord(clientId: string) {
  const {currentData, error, refetch} = useGetClientQuery(
    {clientId},
    useLiveQueryOptions(),
  );

  // An event has neither the record's attendance counts nor its conversations.
  const handleClientChange = (changedClientId: string) => {
    if (changedClientId === clientId) {
      refetch();
    }
  };
  useRealtimeEvent('client.updated', client => handleClientChange(client.id));
  useRealtimeEvent('booking.updated', booking =>
    handleClientChange(booking.clientId),
  );

  const isDeleted = getErrorCode(error) === 'not_found';
  return {client: isDeleted ? undefined : currentData, error, refetch};
}
