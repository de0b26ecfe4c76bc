import {minutesInHour} from 'date-fns/constants';
import {useEffect, useEffectEvent, useRef} from 'react';
import type {ScrollView, ScrollViewProps} from 'react-native';

import {useBusiness} from '@shared/hooks';

import type {Column} from '../services/columnLayout';
import {convertMinutesToPoints, getActiveSpan} from '../services/gridMetrics';
import {getWallClockTime} from '../services/wallClock';

/** Today opens one whole hour before the current hour, and another day at its first working hour. */
function getInitialTopMinute(columns: Column[], timezone: string): number {
  const now = getWallClockTime(new Date(), timezone);
  if (columns.some(column => column.date === now.date)) {
    return (
      Math.max(Math.floor(now.minute / minutesInHour) - 1, 0) * minutesInHour
    );
  }
  return getActiveSpan(columns).startMinute;
}

/** Returns the props of the grid's vertical ScrollView. The time at its top survives a change of `hourHeight`. */
export function useGridScroll(columns: Column[], hourHeight: number) {
  const {timezone} = useBusiness();
  const ref = useRef<ScrollView>(null);
  const topMinute = useRef<number | null>(null);

  const scrollToMinute = (minute: number) => {
    topMinute.current = minute;
    ref.current?.scrollTo({
      y: convertMinutesToPoints(minute, hourHeight),
      animated: false,
    });
  };

  // The position carries over to another date, unless it would show only hours off.
  const handleDateChange = useEffectEvent(() => {
    const {startMinute, endMinute} = getActiveSpan(columns);
    const minute = topMinute.current;
    if (
      minute !== null &&
      (minute < startMinute - minutesInHour ||
        minute >= endMinute - minutesInHour)
    ) {
      scrollToMinute(getInitialTopMinute(columns, timezone));
    }
  });
  const firstDate = columns[0].date;
  useEffect(() => handleDateChange(), [firstDate]);

  const onContentSizeChange = () =>
    scrollToMinute(topMinute.current ?? getInitialTopMinute(columns, timezone));

  const onScroll: ScrollViewProps['onScroll'] = ({nativeEvent}) => {
    topMinute.current =
      (nativeEvent.contentOffset.y / hourHeight) * minutesInHour;
  };

  return {ref, scrollEventThrottle: 50, onContentSizeChange, onScroll};
}
