/** Sizes in points at a font scale of 1. */
export const GRID_LAYOUT = {
  /** Fits an hour label at `NARROW_COLUMN_MAX_FONT_SCALE`. */
  gutterWidth: 50,
  topPadding: 16,
  dayHourHeight: 88,
  weekHourHeight: 60,
  /** Gives a 15-minute booking two lines of text. */
  expandedHourHeight: 140,
  minProfessionalColumnWidth: 88,
  minWeekColumnWidth: 44,
  /** From this width a block shows the full name and the status label. */
  regularColumnWidth: 80,
  /** From this width a block also shows the end time and the service. */
  wideColumnWidth: 200,
} as const;

/** A shorter booking expands the hour height. */
export const SHORT_BOOKING_THRESHOLD_MINUTES = 30;

/** A shorter entry is drawn with this duration. */
export const MIN_ENTRY_MINUTES = 15;

/** Font scale limit of text in a column that is one seventh of the screen. */
export const NARROW_COLUMN_MAX_FONT_SCALE = 1.15;

export const TIME_BLOCK_LIMITS = {noteLength: 500, dayCount: 366} as const;
