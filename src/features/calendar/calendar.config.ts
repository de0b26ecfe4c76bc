/** Sizes in points at a font scale of 1. */
export const GRID_LAYOUT = {
  /** Fits an hour label at `NARROW_COLUMN_MAX_FONT_SCALE`. */
  gutterWidth: 50,
  topPadding: 16,
  /** The margin above and on each side of a block. */
  blockInset: 1,
  minProfessionalColumnWidth: 88,
  minWeekColumnWidth: 44,
  /** From this width a block shows the full name and the status label. */
  regularColumnWidth: 80,
  /** From this width a block also shows the end time and the service. */
  wideColumnWidth: 200,
} as const;

export const GRID_VIEWS = {
  day: {hourHeight: 90, slotMinutes: 30, rightPadding: 5},
  week: {hourHeight: 60, slotMinutes: 60, rightPadding: 0},
} as const;

/** A block's touch target spans its column, which can be as narrow as a touch target. */
export const BLOCK_HIT_SLOP = {
  left: GRID_LAYOUT.blockInset,
  right: GRID_LAYOUT.blockInset,
};

/** A shorter gap between two entries is not stretched into a free slot. */
export const MIN_FREE_SLOT_MINUTES = 15;

/** Font scale limit of text in a column that is one seventh of the screen. */
export const NARROW_COLUMN_MAX_FONT_SCALE = 1.15;

export const TIME_BLOCK_LIMITS = {noteLength: 500, dayCount: 366} as const;

export const CALENDAR_PREFETCH = {
  initialDelayMs: 1_000,
  intervalMs: 60_000,
  /** Bounds how long a lost socket event leaves a prefetched week out of date. */
  maxAgeMs: 15 * 60_000,
} as const;
