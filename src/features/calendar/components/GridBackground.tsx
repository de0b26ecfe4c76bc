import {StyleSheet, View} from 'react-native';

import {createStylesHook} from '@shared/theme';

import {getOffHourSpans} from '../services/columnLayout';
import type {Column} from '../services/columnLayout';
import {getSpanFrame} from '../services/timeAxis';
import type {TimeAxis} from '../services/timeAxis';
import {HOUR_START_MINUTES} from '../services/wallClock';

interface GridBackgroundProps {
  columns: Column[];
  columnWidth: number;
  axis: TimeAxis;
}

/** The shading of hours off, the column separators and the hour lines. */
export function GridBackground({
  columns,
  columnWidth,
  axis,
}: GridBackgroundProps) {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.background]}>
      {columns.map((column, index) => (
        <View
          key={index}
          style={
            index === columns.length - 1
              ? styles.lastColumn
              : {width: columnWidth}
          }>
          {getOffHourSpans(column).map(span => (
            <View
              key={span.startMinute}
              style={[styles.offHours, getSpanFrame(span, axis)]}
            />
          ))}
          {index > 0 && <View style={styles.separator} />}
        </View>
      ))}
      {HOUR_START_MINUTES.map(minute => (
        <View key={minute} style={[styles.hourLine, {top: axis[minute]}]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  background: {flexDirection: 'row'},
  // Also fills the grid's right padding.
  lastColumn: {flex: 1},
  offHours: {
    position: 'absolute',
    left: 0,
    right: 0,
    backgroundColor: colors.page,
  },
  separator: {flex: 1, width: 1, opacity: 0.5, backgroundColor: colors.border},
  hourLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.border,
  },
}));
