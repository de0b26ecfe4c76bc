import Svg, {G, Line, Rect, Text} from 'react-native-svg';
import type {DailyLeadCount} from '@core/api/generatedApi';
import {FONT_FAMILIES, SPACING_SCALE, TYPOGRAPHY} from '@shared/constants';
import {useFormatters} from '@shared/hooks';
import {useTheme} from '@shared/theme';
import {clampValue} from '@shared/utils/clampValue';
import {LEADS_CHART} from '../results.config';
import {CHART_HEIGHT, getBarFrames} from '../services/chartLayout';

// Labels are centered at least this far from the chart's edges, so that they are not clipped.
const VALUE_LABEL_INSET = 10;
const DATE_LABEL_INSET = 18;

interface LeadsChartBarsProps {
  days: DailyLeadCount[];
  selectedIndex: number;
  width: number;
}

export function LeadsChartBars({
  days,
  selectedIndex,
  width,
}: LeadsChartBarsProps) {
  const {colors} = useTheme();
  const {formatDate, formatNumber} = useFormatters();
  const frames = getBarFrames(
    days.map(day => day.leadCount),
    width,
  );
  const isFullyLabelled = days.length <= LEADS_CHART.maxLabelledDayCount;

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      {days.map(({date, leadCount}, index) => {
        const frame = frames[index];
        const centerX = frame.x + frame.width / 2;
        const isSelected = index === selectedIndex;
        const daysBeforeEnd = days.length - 1 - index;
        const hasDate = daysBeforeEnd % LEADS_CHART.dateLabelIntervalDays === 0;
        // Narrow bars leave no room for a label between taller neighbors.
        const labelBottomY = isFullyLabelled
          ? frame.y
          : LEADS_CHART.valueLabelHeight;
        return (
          <G key={date}>
            {isSelected && (
              <Line
                x1={centerX}
                x2={centerX}
                y1={labelBottomY}
                y2={frame.y}
                stroke={colors.primary}
                strokeDasharray="2 3"
              />
            )}
            <Rect
              {...frame}
              rx={Math.min(
                frame.width / 3,
                frame.height / 2,
                LEADS_CHART.maxBarRadius,
              )}
              fill={isSelected ? colors.primary : colors.chartBar}
            />
            {(isFullyLabelled || isSelected) && (
              <Text
                x={clampValue(
                  centerX,
                  VALUE_LABEL_INSET,
                  width - VALUE_LABEL_INSET,
                )}
                y={labelBottomY - SPACING_SCALE.sm}
                textAnchor="middle"
                fontFamily={FONT_FAMILIES.semibold}
                fontSize={TYPOGRAPHY.caption.fontSize}
                fill={colors.text}>
                {formatNumber(leadCount)}
              </Text>
            )}
            {(isFullyLabelled || hasDate) && (
              <Text
                x={clampValue(
                  centerX,
                  DATE_LABEL_INSET,
                  width - DATE_LABEL_INSET,
                )}
                y={CHART_HEIGHT - SPACING_SCALE.xs}
                textAnchor="middle"
                fontFamily={FONT_FAMILIES.regular}
                fontSize={TYPOGRAPHY.caption.fontSize}
                fill={colors.textSecondary}>
                {formatDate(date, isFullyLabelled ? 'weekday' : 'short')}
              </Text>
            )}
          </G>
        );
      })}
    </Svg>
  );
}
