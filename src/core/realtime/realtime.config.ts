export const RECONNECT_BACKOFF = {initialDelayMs: 500, maxDelayMs: 15_000};
