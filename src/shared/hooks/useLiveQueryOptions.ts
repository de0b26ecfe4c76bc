import {useIsFocused} from '@react-navigation/native';
import {LIVE_REFETCH_INTERVAL_MS} from '@core/api/api.config';

/**
 * Set per subscription, not on `baseApi`: there, RTK Query would also evict every
 * unsubscribed entry on each of these events, which would empty the offline cache.
 */
export const REFETCH_OPTIONS = {refetchOnFocus: true, refetchOnReconnect: true};

/** Query options that refetch on reconnect, on foreground, and periodically while the screen is focused. */
export function useLiveQueryOptions() {
  const isScreenFocused = useIsFocused();
  return {
    ...REFETCH_OPTIONS,
    pollingInterval: isScreenFocused ? LIVE_REFETCH_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  };
}
