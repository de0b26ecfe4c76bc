import {useEffect} from 'react';
import {OFFLINE_RETRY_INTERVAL_MS} from '@core/api/api.config';
import {refetchLiveQueries} from '@core/api/baseApi';
import {generatedApi} from '@core/api/generatedApi';
import {selectIsNetworkConnected} from '@core/connectivity/connectivitySlice';
import {useRealtimeEvent} from '@core/realtime';
import {
  REFETCH_OPTIONS,
  updateCachedBusiness,
  useAppDispatch,
  useAppSelector,
  useIsForeground,
  useIsOffline,
} from '@shared/hooks';

/** Keeps the account current. Its query also detects when the server is reachable again. */
export function useAccountSync(): void {
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const isNetworkConnected = useAppSelector(selectIsNetworkConnected);
  const isForeground = useIsForeground();

  generatedApi.endpoints.getAccount.useQuerySubscription(
    undefined,
    REFETCH_OPTIONS,
  );

  useRealtimeEvent('business.updated', business => {
    dispatch(updateCachedBusiness(business));
  });

  useEffect(() => {
    if (isOffline && isNetworkConnected && isForeground) {
      const timer = setInterval(
        () => dispatch(refetchLiveQueries()),
        OFFLINE_RETRY_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    }
  }, [dispatch, isOffline, isNetworkConnected, isForeground]);
}
