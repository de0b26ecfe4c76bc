import {MIN_PREFETCH_INTERVAL_MS} from './api.config';

interface CacheEntry {
  startedTimeStamp?: number;
  fulfilledTimeStamp?: number;
}

/** Replaces RTK Query's `ifOlderThan`, which would repeat a failed request on every check. */
export function isPrefetchDue(
  {startedTimeStamp = 0, fulfilledTimeStamp = 0}: CacheEntry,
  maxAgeMs: number,
): boolean {
  const now = Date.now();
  return (
    now - startedTimeStamp >= MIN_PREFETCH_INTERVAL_MS &&
    now - fulfilledTimeStamp >= maxAgeMs
  );
}
