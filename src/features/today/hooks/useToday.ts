import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import type {Today} from '@core/api/generatedApi';
import {useRealtimeEvent} from '@core/realtime';
import {useAppDispatch, useLiveQueryOptions} from '@shared/hooks';
import {todayApi, useGetTodayQuery} from '../services/todayApi';
import {
  applyBookingUpdate,
  applyConversationUpdate,
} from '../services/todayPatches';
import {COUNT_REFETCH} from '../today.config';

/** Returns the Today query, and keeps it current from realtime events. */
export function useToday() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const refetchTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const nextRefetchTime = useRef(0);

  const scheduleRefetch = () => {
    // An unfocused Today refetches when its next view is recorded.
    if (!navigation.isFocused()) {
      return;
    }
    const delayMs = Math.max(
      COUNT_REFETCH.delayMs,
      nextRefetchTime.current - Date.now(),
    );
    refetchTimer.current ??= setTimeout(() => {
      refetchTimer.current = undefined;
      nextRefetchTime.current = Date.now() + COUNT_REFETCH.minIntervalMs;
      dispatch(todayApi.util.invalidateTags(['Today']));
    }, delayMs);
  };

  const patchToday = (applyUpdate: (today: Today) => void) => {
    dispatch(todayApi.util.updateQueryData('getToday', undefined, applyUpdate));
    scheduleRefetch();
  };

  useRealtimeEvent('conversation.updated', conversation =>
    patchToday(today => applyConversationUpdate(today, conversation)),
  );
  useRealtimeEvent('booking.updated', booking =>
    patchToday(today => applyBookingUpdate(today, booking)),
  );
  useRealtimeEvent('business.updated', scheduleRefetch);
  useEffect(() => () => clearTimeout(refetchTimer.current), []);

  return useGetTodayQuery(undefined, useLiveQueryOptions());
}
