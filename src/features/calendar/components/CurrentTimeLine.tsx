import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {RADII} from '@shared/constants';
import {useBusiness, useNow} from '@shared/hooks';
import {createStylesHook} from '@shared/theme';

import {GRID_LAYOUT} from '../calendar.config';
import type {Column} from '../services/columnLayout';
import type {TimeAxis} from '../services/timeAxis';
import {formatMinuteOfDay, getWallClockTime} from '../services/wallClock';

const DOT_SIZE = 8;
const LINE_THICKNESS = 1.5;

interface CurrentTimeLineProps {
  columns: Column[];
  columnWidth: number;
  axis: TimeAxis;
}

/** Crosses today's columns. Render it before them: the line passes under their blocks, and the dot stays on top. */
export function CurrentTimeLine({
  columns,
  columnWidth,
  axis,
}: CurrentTimeLineProps) {
  const styles = useStyles();
  const {t} = useTranslation('calendar');
  const now = getWallClockTime(useNow(), useBusiness().timezone);
  const todayColumns = columns.filter(column => column.date === now.date);
  if (todayColumns.length === 0) {
    return null;
  }
  const top = axis[now.minute];
  const left = columns.indexOf(todayColumns[0]) * columnWidth;
  const width = todayColumns.length * columnWidth;
  // The padding of a narrow block fits only half of the dot.
  const dotLeft =
    columnWidth < GRID_LAYOUT.regularColumnWidth ? left - DOT_SIZE / 2 : left;
  return (
    <>
      <View style={[styles.line, {top, left, width}]} />
      <View
        accessible
        role="img"
        aria-label={t('currentTime', {time: formatMinuteOfDay(now.minute)})}
        style={[styles.dot, {top, left: dotLeft}]}
      />
    </>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  line: {
    position: 'absolute',
    height: LINE_THICKNESS,
    marginTop: -LINE_THICKNESS / 2,
    backgroundColor: colors.currentTime,
    pointerEvents: 'none',
  },
  dot: {
    position: 'absolute',
    zIndex: 1,
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginTop: -DOT_SIZE / 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.currentTime,
    pointerEvents: 'none',
  },
}));
