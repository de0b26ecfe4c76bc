import type {ResultsPeriod} from '@core/api/generatedApi';

export const RESULTS_PERIODS: readonly ResultsPeriod[] = ['7d', '30d', 'month'];

/** Sizes are in points. */
export const LEADS_CHART = {
  valueLabelHeight: 20,
  barAreaHeight: 88,
  dayLabelHeight: 20,
  minBarHeight: 3,
  maxBarWidth: 44,
  maxBarRadius: 8,
  /** The share of a day's column that its bar fills. */
  barWidthRatio: 0.8,
  /** Up to this many days, every bar has a value and a weekday. */
  maxLabelledDayCount: 7,
  /** With more days, dates appear at this interval. */
  dateLabelIntervalDays: 7,
} as const;
