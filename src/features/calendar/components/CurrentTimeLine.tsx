import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {RADII} from '@shared/constants';
import {useBusiness, useNow} from '@shared/hooks';
import {createStylesHook} from '@shared/theme';

import type {Column} from '../services/columnLayout';
import type {TimeAxis} from '../services/timeAxis';
import {formatMinuteOfDay, getWallClockTime} from '../services/wallClock';

const DOT_SIZE = 8;

interface CurrentTimeLineProps {
  columns: Column[];
  columnWidth: number;
  axis: TimeAxis;
}

/** Crosses the columns that show today, if there are any. */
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
  return (
    <View
      accessible
      role="img"
      aria-label={t('currentTime', {time: formatMinuteOfDay(now.minute)})}
      style={[
        styles.marker,
        {
          top: axis[now.minute],
          left: columns.indexOf(todayColumns[0]) * columnWidth,
          width: todayColumns.length * columnWidth,
        },
      ]}>
      <View style={styles.dot} />
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  marker: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -DOT_SIZE / 2,
    pointerEvents: 'none',
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.currentTime,
  },
  line: {flex: 1, height: 1.5, backgroundColor: colors.currentTime},
}));
