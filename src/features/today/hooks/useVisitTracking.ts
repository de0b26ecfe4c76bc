import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useAppDispatch, useIsForeground, useIsOffline} from '@shared/hooks';
import type {AppThunk} from '@shared/types';
import {todayApi} from '../services/todayApi';
import {
  foregroundEntered,
  foregroundLeft,
  selectVisitId,
} from '../services/visitSlice';

function recordTodayView(): AppThunk {
  return (dispatch, getState) => {
    const todayView = {visitId: selectVisitId(getState())};
    dispatch(
      todayApi.endpoints.recordTodayView.initiate({todayView}, {track: false}),
    );
  };
}

/** Reports each time Today becomes visible, which sets the user's `lastSeenAt`. */
export function useVisitTracking(): void {
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();

  // Declared first, so that a new visit starts before its first view is recorded.
  useEffect(() => {
    if (isForeground) {
      dispatch(foregroundEntered(Date.now()));
      return () => {
        dispatch(foregroundLeft(Date.now()));
      };
    }
  }, [dispatch, isForeground]);

  useEffect(() => {
    if (isForeground && isFocused && !isOffline) {
      dispatch(recordTodayView());
    }
  }, [dispatch, isForeground, isFocused, isOffline]);
}
