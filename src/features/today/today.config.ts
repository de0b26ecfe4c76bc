/** A visit ends after this long in the background. */
export const VISIT_TIMEOUT_MS = 30 * 60_000;

/** Events patch the lists at once. The counts are aggregates, so a throttled refetch follows. */
export const COUNT_REFETCH = {delayMs: 300, minIntervalMs: 3_000};

export const OVERDUE_WAIT_MINUTES = 15;

/** Rows shown before "Show more". */
export const COLLAPSED_ROW_COUNT = 3;
