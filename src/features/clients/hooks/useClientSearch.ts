import {useMemo} from 'react';

import {useRealtimeEvent} from '@core/realtime';
import {useLiveQueryOptions} from '@shared/hooks';

import {clientsApi} from '../services/clientsApi';

export function useClientSearch(search: string) {
  const {currentData, error, hasNextPage, fetchNextPage, refetch} =
    clientsApi.useSearchClientsInfiniteQuery({search}, useLiveQueryOptions());
  const clients = useMemo(
    () => currentData?.pages.flatMap(page => page.items),
    [currentData],
  );

  // Only the server knows which booking is next after one is moved or cancelled.
  const handleClientChange = (clientId: string) => {
    if (clients?.some(({id}) => id === clientId)) {
      refetch();
    }
  };
  useRealtimeEvent('client.updated', client => handleClientChange(client.id));
  useRealtimeEvent('client.merged', client =>
    handleClientChange(client.duplicateId),
  );
  useRealtimeEvent('booking.updated', booking =>
    handleClientChange(booking.clientId),
  );

  const loadNextPage = () => {
    if (hasNextPage) {
      fetchNextPage();
    }
  };

  return {clients, error, hasNextPage, loadNextPage, refetch};
}
