export const WIDGET_ROW_COUNT = 3;

/** The widget advances through this many bookings while the app is suspended. */
export const WIDGET_BOOKING_LIMIT = 50;

/** Bounds how long a lost socket event leaves the widget out of date. */
export const WIDGET_POLLING_INTERVAL_MS = 5 * 60_000;
