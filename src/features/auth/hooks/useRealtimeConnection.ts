import {useEffect} from 'react';
import {refetchLiveQueries} from '@core/api/baseApi';
import {selectIsNetworkConnected} from '@core/connectivity/connectivitySlice';
import {useDependencies} from '@core/dependencies';
import {useAppDispatch, useAppSelector, useBusiness} from '@shared/hooks';
import {fetchAccount} from '../services/sessionThunks';

/** Keeps the socket connected while the device has a network. */
export function useRealtimeConnection(): void {
  const dispatch = useAppDispatch();
  const {realtimeClient, tokenStore} = useDependencies();
  const businessId = useBusiness().id;
  const isNetworkConnected = useAppSelector(selectIsNetworkConnected);

  useEffect(() => {
    if (!isNetworkConnected) {
      return;
    }
    realtimeClient.connect({
      businessId,
      getAccessToken: async () => (await tokenStore.getTokens())?.accessToken,
      // Any request refreshes an expired token, or ends a session that is no longer valid.
      onRefused: () => dispatch(fetchAccount()),
      onSubscribed: () => dispatch(refetchLiveQueries()),
    });
    return () => realtimeClient.disconnect();
  }, [dispatch, realtimeClient, tokenStore, businessId, isNetworkConnected]);
}
