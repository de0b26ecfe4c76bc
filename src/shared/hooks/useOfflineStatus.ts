import {refetchLiveQueries} from '@core/api/baseApi';
import type {RootState} from '../types';
import {useAppDispatch, useAppSelector} from './storeHooks';
import {useIsOffline} from './useIsOffline';

interface OfflineStatus {
  isOffline: boolean;
  /** While offline, the time of the last successful query in epoch milliseconds. */
  lastUpdatedAt: number | null;
  retry(): void;
}

function selectLastUpdatedAt(state: RootState): number | null {
  const timestamps = Object.values(state.api.queries).flatMap(
    entry => entry?.fulfilledTimeStamp ?? [],
  );
  return timestamps.length > 0 ? Math.max(...timestamps) : null;
}

export function useOfflineStatus(): OfflineStatus {
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const lastUpdatedAt = useAppSelector(state =>
    isOffline ? selectLastUpdatedAt(state) : null,
  );

  return {
    isOffline,
    lastUpdatedAt,
    retry: () => dispatch(refetchLiveQueries()),
  };
}
