export const DEFAULT_DURATION_MINUTES = 30;

export const PRESET_DURATIONS_MINUTES = [15, 30, 45, 60];

/** The range of the picker behind the "Other" duration chip. */
export const CUSTOM_DURATION = {stepMinutes: 5, maxMinutes: 480};

export const MAX_CANCEL_REASON_LENGTH = 500;

/** How often Booking detail checks whether the booking has started. */
export const START_CHECK_INTERVAL_MS = 5_000;
