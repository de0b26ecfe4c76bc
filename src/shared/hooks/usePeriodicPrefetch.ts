import {useEffect, useEffectEvent} from 'react';
import {baseApi} from '@core/api/baseApi';
import {selectIsOffline} from '@core/connectivity/connectivitySlice';
import {selectIsSignedIn} from '@core/session';
import type {AppThunk} from '../types';
import {useAppStore} from './storeHooks';
import {useIsForeground} from './useIsForeground';
import {useIsOffline} from './useIsOffline';

interface PrefetchSchedule {
  /** Lets the first screen render and start its requests. */
  initialDelayMs: number;
  intervalMs: number;
}

/**
 * Dispatches a thunk periodically while the app is online and in the foreground.
 * The thunk must check `isCancelled` before each request.
 */
export function usePeriodicPrefetch(
  createThunk: (isCancelled: () => boolean) => AppThunk<Promise<void>>,
  {initialDelayMs, intervalMs}: PrefetchSchedule,
): void {
  const {dispatch, getState} = useAppStore();
  const isForeground = useIsForeground();
  const isOffline = useIsOffline();
  const createLatestThunk = useEffectEvent(createThunk);

  useEffect(() => {
    if (!isForeground || isOffline) {
      return;
    }
    let isStopped = false;
    let timer = setTimeout(runPrefetch, initialDelayMs);

    // The store changes before the cleanup runs. A request sent after the end of the session
    // would cache its response for the next user.
    const isCancelled = () =>
      isStopped || !selectIsSignedIn(getState()) || selectIsOffline(getState());

    async function runPrefetch() {
      // The requests of the visible screen have priority.
      await Promise.all(dispatch(baseApi.util.getRunningQueriesThunk()));
      await dispatch(createLatestThunk(isCancelled));
      if (!isStopped) {
        timer = setTimeout(runPrefetch, intervalMs);
      }
    }

    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, [dispatch, getState, initialDelayMs, intervalMs, isForeground, isOffline]);
}
