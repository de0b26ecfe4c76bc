import {clampValue} from '@shared/utils/clampValue';
import {LEADS_CHART} from '../results.config';

const CHART_BASELINE_Y =
  LEADS_CHART.valueLabelHeight + LEADS_CHART.barAreaHeight;
export const CHART_HEIGHT = CHART_BASELINE_Y + LEADS_CHART.dayLabelHeight;

export interface BarFrame {
  x: number;
  y: number;
  width: number;
  height: number;
}

export function getBarFrames(values: number[], chartWidth: number): BarFrame[] {
  const maxValue = Math.max(...values, 1);
  const columnWidth = chartWidth / values.length;
  const width = Math.min(
    columnWidth * LEADS_CHART.barWidthRatio,
    LEADS_CHART.maxBarWidth,
  );
  return values.map((value, index) => {
    const height = Math.max(
      (value / maxValue) * LEADS_CHART.barAreaHeight,
      LEADS_CHART.minBarHeight,
    );
    const x = (index + 0.5) * columnWidth - width / 2;
    return {x, y: CHART_BASELINE_Y - height, width, height};
  });
}

/** A touch outside the chart selects the nearest bar. */
export function getBarIndex(
  x: number,
  chartWidth: number,
  barCount: number,
): number {
  return clampValue(Math.floor((x / chartWidth) * barCount), 0, barCount - 1);
}
