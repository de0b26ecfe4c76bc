export const REQUEST_TIMEOUT_MS = 15_000;

/** A Redis outage loses events without closing the socket, so live screens also poll. */
export const LIVE_REFETCH_INTERVAL_MS = 30_000;
export const OFFLINE_RETRY_INTERVAL_MS = 5_000;

/** The shortest time from a query's last request, failed or not, to its next prefetch. */
export const MIN_PREFETCH_INTERVAL_MS = 60_000;

/** Closed screens stay cached so that they can be reopened offline. */
export const UNUSED_DATA_LIFETIME_SECONDS = 24 * 60 * 60;

export const OFFLINE_CACHE = {
  /** Increment when a response schema changes: a cache of another version is discarded. */
  version: 1,
  writeIntervalMs: 500,
  maxEntriesPerEndpoint: 20,
  maxPagesPerEntry: 2,
  /** Android cannot read a stored value larger than 2 MB. */
  maxCharacterCount: 1_500_000,
  /** Stored first, because the first screen after an offline launch needs them. */
  launchEndpoints: ['getAccount', 'getToday'],
};
