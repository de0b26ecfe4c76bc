import {CONTROL_SIZES} from '@shared/constants';

import {GRID_LAYOUT, MIN_FREE_SLOT_MINUTES} from '../calendar.config';
import type {Column} from './columnLayout';
import {buildTimeAxis} from './timeAxis';
import type {TimeAxis} from './timeAxis';
import {subtractSpans, WHOLE_DAY} from './wallClock';
import type {MinuteSpan} from './wallClock';

/** The visible share of the first column past the edge, which shows that the grid scrolls. */
const PARTIAL_COLUMN_FRACTION = 0.4;

function getPressableSpans({entries}: Column): MinuteSpan[] {
  const freeSpans = subtractSpans(WHOLE_DAY, entries).filter(
    span => span.endMinute - span.startMinute >= MIN_FREE_SLOT_MINUTES,
  );
  return [...entries, ...freeSpans];
}

/** Returns an axis on which each entry of `columns`, and each bookable gap, fits a touch target. */
export function fitTimeAxis(
  columns: Column[],
  hourHeight: number,
  fontScale: number,
): TimeAxis {
  return buildTimeAxis(columns.flatMap(getPressableSpans), {
    hourHeight: hourHeight * fontScale,
    minSpanHeight:
      (CONTROL_SIZES.touchTarget + GRID_LAYOUT.blockInset) * fontScale,
  });
}

/** Columns share `availableWidth`, and scroll horizontally rather than shrink below `minWidth`. */
export function fitColumns(
  columnCount: number,
  availableWidth: number,
  minWidth: number,
): {columnWidth: number; isScrollable: boolean} {
  if (availableWidth / columnCount >= minWidth) {
    return {columnWidth: availableWidth / columnCount, isScrollable: false};
  }
  const wholeColumnCount = Math.floor(
    availableWidth / minWidth - PARTIAL_COLUMN_FRACTION,
  );
  return {
    columnWidth: availableWidth / (wholeColumnCount + PARTIAL_COLUMN_FRACTION),
    isScrollable: true,
  };
}
